import { join } from 'node:path';
import { test as base, expect } from '../../support/fixtures';
import type { Phone } from '../../support/Phone';
import { findAxeViolations } from './findAxeViolations';
import { findLayoutProblems } from './findLayoutProblems';
import {
  applyVariant,
  BASE_VARIANT,
  SCREENSHOT_VARIANTS,
  TEST_VARIANTS,
} from './variants';
import { OUTPUT_DIRECTORY } from './writeContactSheet';

export interface SceneOptions {
  /** True: saves screenshots. False: runs axe. The layout is checked either way. */
  savesScreenshots: boolean;
}

interface SceneContent {
  /** A text that is visible once the scene has been reached. */
  text?: string | RegExp;
  /** The name of the button that must be in view without scrolling. */
  action?: string | RegExp;
}

interface Fixtures {
  /** Checks the phone's current screen in each variant. */
  checkScene: (
    phone: Phone,
    name: string,
    content: SceneContent,
  ) => Promise<void>;
}

const SCENE_FILTER = new RegExp(process.env.SCENES ?? '');

/** Resolves with the main action's element, whose name changes with the language. */
async function waitForContent({ app }: Phone, { text, action }: SceneContent) {
  if (text) {
    await app.getByText(text).filter({ visible: true }).first().waitFor();
  }
  const main = app.getByRole('main');
  return action
    ? main.getByRole('button', { name: action }).first().elementHandle()
    : null;
}

export const test = base.extend<SceneOptions & Fixtures>({
  savesScreenshots: [false, { option: true }],

  buildMode: ({ savesScreenshots }, use) =>
    use(savesScreenshots ? 'development' : 'production'),

  checkScene: async ({ savesScreenshots }, use) => {
    const variants = savesScreenshots ? SCREENSHOT_VARIANTS : TEST_VARIANTS;
    const problems: string[] = [];
    await use(async (phone, name, content) => {
      const mainAction = await waitForContent(phone, content);
      if (!SCENE_FILTER.test(name)) {
        return;
      }
      for (const variant of variants) {
        const id = `${name}.${variant.name}`;
        await applyVariant(phone, variant);
        if (savesScreenshots) {
          await phone.saveScreenshot(join(OUTPUT_DIRECTORY, `${id}.png`));
        }
        const messages = [
          ...(savesScreenshots ? [] : await findAxeViolations(phone.page)),
          ...(await phone.app.evaluate(findLayoutProblems, mainAction)),
        ];
        problems.push(...messages.map(message => `${id}: ${message}`));
      }
      await applyVariant(phone, BASE_VARIANT);
    });
    expect(problems).toEqual([]);
  },
});
