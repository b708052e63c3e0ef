export const STRATEGY = {
  id: 's1',
  managerAlias: 'Steady Carry',
  description: 'Holds majors for weeks.',
  returnPct: 21,
  maxDrawdownPct: 4.5,
  risk: 2,
  followers: 1204,
  minInvest: '50.00',
  sparkline: [0, 10, 21],
  curve: [
    { date: '2026-12-07', returnPct: 10 },
    { date: '2027-01-07', returnPct: 21 },
  ],
  isFollowed: false,
  isListed: true,
};
