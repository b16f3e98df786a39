import {DEMO_STAFF, type DemoPerson} from './staff';

export type Line = [daysAgo: number, time: string, speaker: DemoPerson, text: string];

export interface GroupScript {
  title: string;
  members: DemoPerson[];
  lines: Line[];
}

export const BUSINESS_GROUPS: GroupScript[] = [
  {
    title: 'Quay 4 day shift',
    members: ['priya', 'ana', 'marek', 'tom', 'lena', 'omar', 'sofia', 'dario', 'mei', 'zara'],
    lines: [
      [
        1,
        '06:55',
        'priya',
        'Morning all. Nordic Tern sails at 14:00, so bays 18 and 22 come first.',
      ],
      [1, '07:04', 'marek', 'Crane 2 checks done, ready when you are.'],
      [1, '11:42', 'dario', 'Two twistlocks are jammed in bay 22, tier 4. Holding the lift.'],
      [1, '11:44', 'ana', 'Coming up with the long pole. Five minutes.'],
      [1, '11:58', 'ana', 'Both are free. Carry on.'],
      [1, '13:51', 'priya', 'Last box on, nine minutes early. Thank you, everyone 👏'],
      [
        0,
        '06:52',
        'priya',
        'Morning. Baltic Crest is alongside with 212 moves. Wind picks up after 11.',
      ],
      [0, '07:15', 'omar', 'Reefers go to block C today. Block A is full.'],
      [0, '07:18', 'mei', 'Understood, block C.'],
      [
        0,
        '08:34',
        'sofia',
        'The hoist brake on crane 3 is reading warm. I want a look before the next lift.',
      ],
      [0, '09:20', 'ana', 'Crane 3 is locked out until the inspection is done.'],
      [0, '09:26', 'dario', 'Moving the gang to crane 2.'],
      [0, '09:38', 'marek', 'Berth 2 is clear'],
    ],
  },
  {
    title: 'All staff',
    members: Object.keys(DEMO_STAFF) as DemoPerson[],
    lines: [
      [
        5,
        '10:00',
        'priya',
        'Welcome to Earshot. Use it for anything that you would have radioed in.',
      ],
      [2, '15:10', 'grace', 'Gate 1 closes for resurfacing next week. Please come in by gate 2.'],
      [1, '08:05', 'lena', 'The new winter gloves are in stores. Bring your old pair to swap.'],
    ],
  },
  {
    title: 'Gate and yard',
    members: ['priya', 'tom', 'grace', 'mei', 'zara'],
    lines: [
      [0, '08:10', 'grace', 'Eleven trucks are queuing. Can we open lane 3?'],
      [0, '08:12', 'zara', 'Opening it now.'],
    ],
  },
  {
    title: 'Maintenance',
    members: ['priya', 'sofia', 'henrik', 'lena'],
    lines: [
      [0, '08:40', 'sofia', 'Do we have brake pads for crane 3?'],
      [0, '08:49', 'henrik', 'One set, on shelf B4. I will bring it over.'],
    ],
  },
];

/** Ana started it. */
export const AD_HOC_GROUP: GroupScript = {
  title: 'Weekend cover',
  members: ['ana', 'dario', 'yuki', 'jonah'],
  lines: [
    [5, '16:20', 'ana', 'Can anyone take my early shift on Saturday?'],
    [5, '16:34', 'jonah', 'I can, if you take mine the week after.'],
    [5, '16:36', 'ana', 'Deal. I will tell Priya.'],
  ],
};

/** Ana's direct chats, by the other person. */
export const DIRECT_CHATS: [DemoPerson, Line[]][] = [
  [
    'priya',
    [
      [1, '14:20', 'priya', 'Good work on those twistlocks.'],
      [1, '14:26', 'ana', 'Thanks. That is the third pair this month from the same ship.'],
      [0, '09:10', 'priya', 'The inspector is at gate 2. Can you walk him to crane 3?'],
      [0, '09:12', 'ana', 'On my way to the gate'],
    ],
  ],
  [
    'tom',
    [
      [0, '08:21', 'ana', 'Could you bring the gear cage to bay 14?'],
      [0, '08:25', 'tom', 'After this run. I will call when I am close.'],
    ],
  ],
  ['lena', [[1, '15:02', 'ana', 'Is the harness check still on for this week?']]],
  ['omar', [[4, '10:12', 'ana', 'Do you have the lift plan for the transformer?']]],
];
