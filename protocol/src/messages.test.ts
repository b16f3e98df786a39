import {describe, expect, it} from 'vitest';

import {newMessage} from './messages';

const IDS = {
  id: '0b1f6c52-7a54-4d1e-9d0c-3f0a5e6b7c81',
  conversationId: '5d2e8f10-9c3b-4a67-8e21-6b4d7a9c0f32',
};

describe('a link', () => {
  it.each([
    ['https://example.com/tides?day=2', 'https://example.com/tides?day=2'],
    ['See https://example.com/tides, then call me', 'https://example.com/tides'],
    ['www.example.com', 'https://www.example.com'],
  ])('takes its address from the body "%s" when it has no payload', (body, url) => {
    expect(newMessage.parse({...IDS, kind: 'link', body})).toMatchObject({body, payload: {url}});
  });

  it("keeps its payload's address when its body has another", () => {
    const payload = {url: 'https://example.com/new'};

    const link = newMessage.parse({...IDS, kind: 'link', body: 'https://example.com/old', payload});

    expect(link.payload).toEqual(payload);
  });

  it('is refused when it has no web address anywhere', () => {
    expect(() => newMessage.parse({...IDS, kind: 'link', body: 'javascript:alert(1)'})).toThrow(
      'Enter a web address',
    );
  });
});

describe('a text', () => {
  it('reads an empty payload as none', () => {
    expect(newMessage.parse({...IDS, kind: 'text', body: 'Hi', payload: {}}).payload).toBeNull();
  });

  it('is refused rather than lose a payload', () => {
    expect(() => newMessage.parse({...IDS, kind: 'text', body: 'Hi', payload: {lat: 1}})).toThrow(
      'A text message carries no payload',
    );
  });
});

it("takes a meeting's times with or without seconds", () => {
  const payload = {
    title: 'Handover',
    startsAt: '2027-03-01T09:30+01:00',
    endsAt: '2027-03-01T09:00:00Z',
  };

  expect(newMessage.parse({...IDS, kind: 'meeting', payload}).payload).toEqual(payload);
});
