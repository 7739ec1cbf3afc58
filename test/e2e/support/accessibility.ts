import type { Phone } from './Phone';

const MIN_TARGET_SIZE = 44;

/** react-native-web gives every `Pressable` a tabindex, with or without a role. */
const CONTROL_SELECTOR =
  ':is([tabindex], button, input, textarea):not(canvas, [aria-hidden="true"] *, [inert] *):visible';

/** Describes each visible control that lacks a role, a name or a large enough touch target. */
export function findControlViolations({ app }: Phone) {
  return app.locator(CONTROL_SELECTOR).evaluateAll(
    (controls, minSize) =>
      controls.flatMap((control) => {
        const name = control.ariaLabel?.trim();
        const { width, height } = control.getBoundingClientRect();
        if (!name) return `no name: ${control.outerHTML.slice(0, 200)}`;
        if (!control.role && control.tagName === 'DIV') return `no role: ${name}`;
        if (Math.round(Math.min(width, height)) < minSize) return `${width} × ${height}: ${name}`;
        return [];
      }),
    MIN_TARGET_SIZE,
  );
}
