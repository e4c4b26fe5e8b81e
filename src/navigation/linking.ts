import type { LinkingOptions } from '@react-navigation/native';
import type { RootParams } from './routes';

const split = (text: string): string[] => text.split(',');
const join = (values: readonly string[] = []): string => values.join(',');

/** Every page is under /app, because the API shares the origin and owns paths such as /sets. */
export const linking: LinkingOptions<RootParams> = {
  prefixes: ['stemlark://'],
  config: {
    path: 'app',
    // Puts the tabs under a page that was opened by its address, so that Back has somewhere to go.
    initialRouteName: 'Tabs',
    screens: {
      SignIn: 'sign-in',
      Paywall: 'plan',
      LockedSets: 'plan/sets',
      Tabs: {
        screens: {
          Home: 'home',
          Sets: 'sets',
          Tutor: 'tutor',
          Performance: 'performance',
          Settings: 'settings',
        },
      },
      Builder: {
        path: 'new',
        parse: { sections: split, topics: split, skills: split, count: Number },
        stringify: { sections: join, topics: join, skills: join },
      },
      Player: 'sets/:setId',
      Results: 'sets/:setId/results',
      Review: 'sets/:setId/review',
      TutorThread: 'tutor/thread',
    },
  },
};
