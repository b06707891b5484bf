import type { Finding } from '../events/finding';
import type { Ledger } from '../events/ledger';
import type { Landing } from '../legs/leg';
import type { Fix } from '../track/fix';
import type { Sample } from '../track/sample';
import { RULES } from './index';
import type { Rule } from './rule';

const rulesWith = (hook: keyof Rule) =>
  RULES.map((rule, slot) => ({ rule, slot })).filter(({ rule }) => hook in rule);
const FIX_RULES = rulesWith('onFix');
const SAMPLE_RULES = rulesWith('onSample');

export function startRuleStates(): unknown[] {
  return RULES.map(() => null);
}

export function runOnFix(states: unknown[], fix: Fix, ledger: Ledger): void {
  for (const { rule, slot } of FIX_RULES) states[slot] = rule.onFix?.(states[slot], fix, ledger);
}

export function runOnSample(states: unknown[], sample: Sample, ledger: Ledger): void {
  for (const { rule, slot } of SAMPLE_RULES) states[slot] = rule.onSample?.(states[slot], sample, ledger);
}

export function runOnLanding(states: unknown[], landing: Landing, ledger: Ledger): void {
  RULES.forEach((rule, slot) => rule.onLanding?.(states[slot], landing, ledger));
}

export function runOnConfirmed(finding: Finding, ledger: Ledger): void {
  for (const rule of RULES) rule.onConfirmed?.(finding, ledger);
}
