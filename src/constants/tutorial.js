import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import ChartLine from 'lucide-react-native/icons/chart-line';
import CircleUser from 'lucide-react-native/icons/circle-user';
import House from 'lucide-react-native/icons/house';

/** Each step opens `path` and spotlights the TutorialTargets that `targets` names. */
export const TUTORIAL_STEPS = [
  { name: 'dashboard', icon: House, path: '/', targets: ['rates', 'tab:index'] },
  {
    name: 'markets',
    icon: ChartCandlestick,
    path: '/markets',
    targets: ['marketFilters', 'tab:markets'],
  },
  { name: 'chart', icon: ChartLine, path: '/chart/EURUSD', targets: ['frames'], isCardAtTop: true },
  {
    name: 'calendar',
    icon: CalendarDays,
    path: '/calendar',
    targets: ['calendarRanges', 'tab:calendar'],
  },
  { name: 'account', icon: CircleUser, path: '/account', targets: ['accounts', 'tab:account'] },
];
