import type {AudioSession, SessionUse} from '../device/audio/types';

const MOST_URGENT_FIRST: SessionUse[] = ['call', 'ringing', 'talk', 'playback', 'listening'];

/** Shares the phone's one audio session. `onChange` gets null once nobody needs it. */
export function createSessionClaims(
  onChange: (use: SessionUse | null) => void,
): AudioSession['claim'] {
  const claims = new Set<{use: SessionUse}>();
  let current: SessionUse | null = null;

  function settle(): void {
    const claimed = [...claims].map(claim => claim.use);
    const next = MOST_URGENT_FIRST.find(use => claimed.includes(use)) ?? null;
    if (next !== current) {
      current = next;
      onChange(next);
    }
  }

  return use => {
    const claim = {use};
    claims.add(claim);
    settle();
    return () => {
      claims.delete(claim);
      settle();
    };
  };
}
