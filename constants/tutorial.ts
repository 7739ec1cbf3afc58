export type TutorialTopic = 'saving' | 'finding' | 'navigating' | 'shortcuts' | 'sharing';

export type TutorialCardContent = { topic: TutorialTopic; title: string; body: string };

export const TUTORIAL_CARDS: readonly TutorialCardContent[] = [
  {
    topic: 'saving',
    title: 'Save where you stand',
    body: 'Parked the car? Found your hotel? Tap Pin here. There is no address to type.',
  },
  {
    topic: 'finding',
    title: 'Find it in a moment',
    body: 'Search names, notes and addresses, or filter by type. Your pins work without a signal.',
  },
  {
    topic: 'navigating',
    title: 'Get back in one touch',
    body: 'Drive around traffic, catch the next tram or walk. Your maps app speaks the turns.',
  },
  {
    topic: 'shortcuts',
    title: 'Home and Work, ready',
    body: 'Set them once. The map then shows how long each trip takes, and one tap opens the route.',
  },
  {
    topic: 'sharing',
    title: 'Say where to meet',
    body: 'Meet Me Here sends a map link to your spot. Friends need no app to open it.',
  },
];
