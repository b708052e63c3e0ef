import { layOutTutorial } from '../../../src/utils/onboarding/tutorialLayout';

const SMALL_WINDOW = { top: 64, bottom: 500 };

test('the card starts below a short target', () => {
  const target = { y: 60, height: 120 };

  expect(layOutTutorial({ ...SMALL_WINDOW, target })).toEqual({
    cardTop: 196,
    cardBottom: 500,
    target,
  });
});

test('a tall target is cropped above the card', () => {
  const { cardTop, target } = layOutTutorial({ ...SMALL_WINDOW, target: { y: 60, height: 400 } });

  expect(target.y + target.height).toBeLessThan(cardTop);
});

test('a card at the top ends above its target', () => {
  const target = { y: 450, height: 44 };

  expect(layOutTutorial({ ...SMALL_WINDOW, target, isCardAtTop: true })).toEqual({
    cardTop: 64,
    cardBottom: 434,
    target,
  });
});
