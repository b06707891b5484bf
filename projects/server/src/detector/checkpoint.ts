import { identityOf, profileOf, type Identity } from './profile';
import type { Leg } from './legs/leg';
import { RULES } from './rules';
import type { Target } from './target';
import type { SavedState } from './types';

/** Raise it when the shape of any saved state changes, and teach `unseal` the old one. */
const VERSION = 1;

type SavedTarget = Omit<Target, 'profile' | 'leg'> & { profile: Identity; leg: Omit<Leg, 'profile'> | null };

export interface SavedTargets {
  /** Whose state each slot holds, so that rules can be added and reordered. */
  ruleIds: string[];
  targets: SavedTarget[];
}

export function seal(content: unknown): SavedState {
  return { version: VERSION, content };
}

export function unseal<Content>(state: SavedState): Content {
  const { version, content } = (state ?? {}) as { version?: number; content: Content };
  if (version !== VERSION) throw new Error(`Cannot read detector state of version ${version}`);
  return content;
}

export function saveTargets(targets: Target[]): SavedTargets {
  return {
    ruleIds: RULES.map(({ id }) => id),
    targets: targets.map((target) => ({
      ...target,
      profile: identityOf(target.profile),
      leg: target.leg && { ...target.leg, profile: null },
    })),
  };
}

export function restoreTargets(saved: SavedTargets): Target[] {
  const slots = RULES.map(({ id }) => saved.ruleIds.indexOf(id));
  return saved.targets.map((target) => {
    const profile = profileOf(target.profile);
    const leg = target.leg && { ...target.leg, profile };
    const live = leg?.live;
    if (live) live.ruleStates = slots.map((slot) => live.ruleStates[slot] ?? null);
    return { ...target, profile, leg };
  });
}
