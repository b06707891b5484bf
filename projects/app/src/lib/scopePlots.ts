import { MIN_TARGET } from '../theme/metrics';
import { overlap, type Point, type Size } from './boxes';
import { within, type Contact } from './contacts';
import { placeLabels, type PlacedLabel } from './labelPlacement';
import type { ScopeFace } from './scopeFace';

export const LABEL_TYPE = { fontSize: 10, lineHeight: 11 };
export const LABEL_PADDING = { plain: 1, emergency: 4 };

/** Advance widths in the label's font, in ems, rounded up. */
const GLYPH_EMS: [glyphs: string, em: number][] = [
  ['1I-, ', 0.47],
  ['023456789EFJLZ', 0.64],
  ['BPRSTY', 0.7],
  ['ACDGHKNOQUVX', 0.78],
];
const WIDEST_EM = 1.02;
const THUMB_REACH = MIN_TARGET * 0.75;
const EMERGENCY_SIZE = 28;

/** An aircraft on the scope. */
export interface Plot extends Point {
  contact: Contact;
  size: number;
  /** The label's second line. */
  reading: string;
  /** Null where there is no room for one. */
  label: PlacedLabel | null;
}

/** Emergencies have first claim on the room for labels, and then the nearest. */
export function plotContacts(
  contacts: Contact[],
  face: ScopeFace,
  levelOf: (feet: number) => string,
): Plot[] {
  const shown = within(face.rangeNm, contacts).sort((a, b) => Number(b.emergency) - Number(a.emergency));
  const marks = shown.map((contact) => {
    const { altFt, emergency, squawk } = contact;
    const reading = [emergency && squawk, altFt !== null && levelOf(altFt)].filter(Boolean).join(' ');
    return {
      ...face.pointAt(contact.bearingDeg, contact.distanceKm * face.pointsPerKm),
      contact,
      reading,
      radius: (emergency ? EMERGENCY_SIZE : blipSize(shown.length)) / 2,
      labelSize: labelSizeOf(contact, reading),
      urgent: emergency,
    };
  });
  const reserved = [face.north, face.centre, ...face.rings.map(({ label }) => label)];
  const labels = placeLabels(marks, { width: face.size, height: face.size }, reserved);
  return marks.map(({ x, y, contact, reading, radius }, index) => ({
    x,
    y,
    contact,
    reading,
    size: 2 * radius,
    label: labels[index] ?? null,
  }));
}

/** The aircraft that a touch means: the one whose label it is on, or else the nearest within a thumb's reach. */
export function plotTouched(plots: Plot[], touch: Point): Plot | undefined {
  const distanceTo = ({ x, y }: Point) => Math.hypot(x - touch.x, y - touch.y);
  const fingertip = { x: touch.x, y: touch.y, width: 0, height: 0 };
  return (
    plots.find(({ label }) => label && overlap(label, fingertip)) ??
    plots.filter((plot) => distanceTo(plot) <= THUMB_REACH).sort((a, b) => distanceTo(a) - distanceTo(b))[0]
  );
}

function blipSize(aircraftCount: number): number {
  if (aircraftCount <= 20) return 22;
  return aircraftCount <= 80 ? 18 : 14;
}

function labelSizeOf({ name, emergency }: Contact, reading: string): Size {
  const padding = 2 * LABEL_PADDING[emergency ? 'emergency' : 'plain'];
  return {
    width: Math.max(textWidth(name), textWidth(reading)) + padding,
    height: LABEL_TYPE.lineHeight * (reading === '' ? 1 : 2) + padding,
  };
}

function textWidth(text: string): number {
  let ems = 0;
  for (const glyph of text) ems += GLYPH_EMS.find(([glyphs]) => glyphs.includes(glyph))?.[1] ?? WIDEST_EM;
  return Math.ceil(ems * LABEL_TYPE.fontSize);
}
