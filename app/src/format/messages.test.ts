import type {ChatMessage} from '../messenger/types';
import {summaryOf} from './messages';

it.each([
  ['Gate 2 is shut', {kind: 'text', body: ' Gate 2\nis shut'}],
  ['Message deleted', {kind: 'text', deletedAt: '2027-01-08T09:00:00Z'}],
  ['Photo', {kind: 'image'}],
  ['The dent', {kind: 'video', body: 'The dent'}],
  ['Voice note, 0:24', {kind: 'voice_note', payload: {durationMs: 24_400}}],
  ['Lift plan.pdf', {kind: 'document', payload: {fileName: 'Lift plan.pdf'}}],
  ['https://example.com', {kind: 'link', payload: {url: 'https://example.com'}}],
  ['Safety briefing', {kind: 'meeting', payload: {title: 'Safety briefing'}}],
  ['Missed call', {kind: 'system', payload: {event: 'missed_call'}}],
])('sums a message up as “%s”', (text, message) => {
  expect(summaryOf(message as ChatMessage).text).toBe(text);
});
