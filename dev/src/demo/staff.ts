export const FOUNDED_DAYS_AGO = 30;

/** The demo company's people. Their order gives each a number, and the first is the administrator. */
export const DEMO_STAFF = {
  priya: {fullName: 'Priya Nair', jobTitle: 'Shift supervisor', team: 'Quay 4'},
  ana: {fullName: 'Ana Costa', jobTitle: 'Lashing lead', team: 'Quay 4'},
  marek: {fullName: 'Marek Nowak', jobTitle: 'Crane operator', team: 'Quay 4'},
  tom: {fullName: 'Tom Berg', jobTitle: 'Driver', team: 'Gate and yard'},
  lena: {fullName: 'Lena Fischer', jobTitle: 'Safety officer', team: 'HSE'},
  omar: {fullName: 'Omar Haddad', jobTitle: 'Planner', team: 'Operations'},
  sofia: {fullName: 'Sofia Rossi', jobTitle: 'Electrician', team: 'Maintenance'},
  yuki: {fullName: 'Yuki Tanaka', jobTitle: 'Tally clerk', team: 'Quay 2'},
  dario: {fullName: 'Darío Peña', jobTitle: 'Signaller', team: 'Quay 4'},
  grace: {fullName: 'Grace Adeyemi', jobTitle: 'Gate clerk', team: 'Gate and yard'},
  henrik: {fullName: 'Henrik Sørensen', jobTitle: 'Mechanic', team: 'Maintenance'},
  mei: {fullName: 'Mei Lin', jobTitle: 'Reach stacker driver', team: 'Gate and yard'},
  jonah: {fullName: 'Jonah Whitfield', jobTitle: 'Crane operator', team: 'Quay 2'},
  zara: {fullName: 'Zara Qureshi', jobTitle: 'Dispatcher', team: 'Operations'},
} as const;

export type DemoPerson = keyof typeof DEMO_STAFF;
