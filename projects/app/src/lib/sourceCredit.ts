import type { SourceCredit } from '@oddtrack/shared';
import { i18n } from '../i18n';

export function sourceName({ name, licence }: SourceCredit): string {
  return licence ? i18n.t('flight:source.licensed', { name, licence }) : name;
}

export function creditLine(sources: SourceCredit[]): string | null {
  return sources.length === 0
    ? null
    : i18n.t('flight:source.credit', { names: sources.map(sourceName).join(', ') });
}
