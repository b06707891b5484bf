import type { AircraftCategory, Silhouette } from '../../models/aircraft';

export interface TypeTraits {
  /** A helicopter's turboshaft counts as a turboprop. */
  engine: 'jet' | 'turboprop' | 'piston' | 'electric' | 'none';
  /** Of a typical airframe. It is `military` only for types that hardly anyone else flies. */
  category: AircraftCategory;
  silhouette: Silhouette;
  /** Under 15,500 lb, whatever its engines. */
  light?: boolean;
  widebody?: boolean;
}

export interface TypeGroup {
  traits: TypeTraits;
  /** Rows of `ICAO designator|name`. */
  types: string;
}
