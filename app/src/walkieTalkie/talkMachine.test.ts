import {type Talk, type TalkEvent, nextTalk} from './talkMachine';

const press = {pressId: 'second', channelId: 'quay', isEmergency: false, pressedAt: 0};
const requesting: Talk = {...press, phase: 'requesting'};
const speaking: Talk = {...press, phase: 'speaking', streamId: 7};
const free = {channelId: 'quay', speakerId: null, streamId: null};

it.each<[string, Talk, TalkEvent]>([
  ['the grant of an earlier press', requesting, {type: 'granted', pressId: 'first', streamId: 6}],
  [
    'the refusal of an earlier press',
    requesting,
    {type: 'refused', pressId: 'first', reason: 'busy'},
  ],
  ["the end of an earlier press's turn", requesting, {type: 'floorChanged', floor: free}],
  ['a timeout after the grant', speaking, {type: 'refused', pressId: 'second', reason: 'noAnswer'}],
  [
    "another channel's floor",
    speaking,
    {type: 'floorChanged', floor: {...free, channelId: 'yard'}},
  ],
  [
    'a second press',
    speaking,
    {type: 'pressed', press: {...press, pressId: 'third'}, obstacle: null},
  ],
])('is not moved by %s', (_name, talk, event) => {
  expect(nextTalk(talk, event)).toBe(talk);
});
