import { checkLimits } from '@rollbook/core/media/schema';
import { useEffect, useState } from 'react';
import { Callout } from '@/components/ui/Callout';
import { useFaultText, useT } from '@/src/locales/language';
import { dropFile } from './device-files';
import { DeviceCallout } from './DeviceCallout';
import type { LocalFile, Visual } from './local-file';
import { fromCamera, fromDocuments, fromLibrary, hasLostShot } from './pick';

const MOST_NAMED = 5;

interface Outcome {
  error?: unknown;
  refused?: { name: string; fault: unknown }[];
  leftOut?: number;
  lostShot?: boolean;
}

/** Each picker answers the usable files, and never rejects. Render `notice`, which says what was refused and why. */
export function usePicker() {
  const t = useT('media');
  const faultText = useFaultText();
  const [{ error, refused = [], leftOut, lostShot }, setOutcome] = useState<Outcome>({});
  useEffect(() => void hasLostShot().then((has) => has && setOutcome({ lostShot: true })), []);

  async function usable(picking: Promise<LocalFile[]>, most: number): Promise<LocalFile[]> {
    setOutcome({});
    const picked = await picking.catch((cause: unknown) => setOutcome({ error: cause }));
    if (!picked) return [];
    const faulty: Outcome['refused'] = [];
    const fitting = picked.filter(({ kind, name, sizeBytes, durationSec }) => {
      try {
        checkLimits(kind, sizeBytes, durationSec);
        return true;
      } catch (fault) {
        faulty.push({ name, fault });
        return false;
      }
    });
    const taken = fitting.slice(0, most);
    for (const file of picked) if (!taken.includes(file)) void dropFile(file);
    setOutcome({ refused: faulty, leftOut: fitting.length - taken.length });
    return taken;
  }

  const unnamed = (leftOut ?? 0) + Math.max(0, refused.length - MOST_NAMED);
  const lines = [
    ...refused.slice(0, MOST_NAMED).map(({ name, fault }) => `${name}: ${faultText(fault)}`),
    ...(unnamed > 0 ? [t('leftOut', { count: unnamed })] : []),
  ];

  return {
    camera: (kind: Visual = 'image') => usable(fromCamera(kind), 1),
    library: (kinds: readonly Visual[] = ['image'], most = 1) => usable(fromLibrary(kinds, most), most),
    documents: (most = 1) => usable(fromDocuments(most), most),
    notice: error ? (
      <DeviceCallout error={error} />
    ) : lostShot ? (
      <Callout text={t('lostShot')} />
    ) : (
      lines.length > 0 && <Callout tone="bad" text={lines.join('\n')} />
    ),
  };
}
