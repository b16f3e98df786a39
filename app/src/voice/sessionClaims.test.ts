import {createSessionClaims} from './sessionClaims';

function setUp() {
  const changes: unknown[] = [];
  return {changes, claim: createSessionClaims(use => changes.push(use))};
}

it('leaves a call undisturbed by a lesser claim', () => {
  const {claim, changes} = setUp();
  claim('call');

  claim('playback');

  expect(changes).toEqual(['call']);
});

it('goes back to listening after a call', () => {
  const {claim, changes} = setUp();
  claim('listening');
  const releaseCall = claim('call');

  releaseCall();

  expect(changes).toEqual(['listening', 'call', 'listening']);
});

it('lets the session go with the last claim', () => {
  const {claim, changes} = setUp();
  const release = claim('talk');

  release();

  expect(changes).toEqual(['talk', null]);
});

it("keeps another's claim when one is released twice", () => {
  const {claim, changes} = setUp();
  claim('playback');
  const release = claim('playback');
  release();

  release();

  expect(changes).toEqual(['playback']);
});
