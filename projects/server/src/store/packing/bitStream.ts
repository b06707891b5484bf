// Signed whole numbers as exponential Golomb codes. Each channel's code follows the size of its recent values.

/** Recent sizes are kept in sixteenths of a bit. */
const SIZE_SCALE = 16;
/** One outlier, such as a track's first position, must not lengthen the codes after it. */
const MAX_SURPRISE_BITS = 6;
/** What JavaScript's shifts can move at once, with room for a partly filled byte. */
const WORD_BITS = 24;
const WORD = 2 ** WORD_BITS;

function bitLength(value: number): number {
  return value < WORD ? 32 - Math.clz32(value) : WORD_BITS + bitLength(Math.floor(value / WORD));
}

function withRoom(bytes: Uint8Array): Uint8Array {
  const larger = new Uint8Array(64 + Math.ceil(1.5 * bytes.length));
  larger.set(bytes);
  return larger;
}

/** A place in a stream, with all that is needed to go on from there. */
export interface BitCursor {
  position: number;
  recentSizes: number[];
}

export function startCursor(channelCount: number): BitCursor {
  return { position: 0, recentSizes: new Array<number>(channelCount).fill(0) };
}

abstract class BitStream {
  protected position: number;
  protected readonly recentSizes: number[];

  constructor(
    protected bytes: Uint8Array,
    cursor: BitCursor,
  ) {
    this.position = cursor.position;
    this.recentSizes = cursor.recentSizes;
  }

  /** How many low bits of the channel's next value are written plainly. */
  protected plainBits(channel: number): number {
    return Math.min(WORD_BITS, Math.trunc((this.recentSizes[channel]! - SIZE_SCALE / 4) / SIZE_SCALE) | 0);
  }

  protected learn(channel: number, value: number): void {
    const size = Math.min(bitLength(value), this.plainBits(channel) + MAX_SURPRISE_BITS) * SIZE_SCALE;
    this.recentSizes[channel]! += (size - this.recentSizes[channel]!) >> 2;
  }
}

export class BitWriter extends BitStream {
  constructor(written: Uint8Array, cursor: BitCursor) {
    super(withRoom(written), cursor);
  }

  write(channel: number, signed: number): void {
    if (!Number.isSafeInteger(2 * signed)) throw new RangeError(`Cannot store ${signed} in a track.`);
    const value = signed < 0 ? -2 * signed - 1 : 2 * signed;
    const plainBits = this.plainBits(channel);
    const code = value + (1 << plainBits);
    const length = bitLength(code);
    this.position += length - plainBits - 1;
    this.put(code, length);
    this.learn(channel, value);
  }

  /** A view, which the next write changes. */
  written(): Uint8Array {
    return this.bytes.subarray(0, (this.position + 7) >> 3);
  }

  cursor(): BitCursor {
    return { position: this.position, recentSizes: [...this.recentSizes] };
  }

  private put(bits: number, length: number): void {
    if (length > WORD_BITS) {
      this.put(Math.floor(bits / WORD), length - WORD_BITS);
      return this.put(bits % WORD, WORD_BITS);
    }
    let index = this.position >> 3;
    if (index + 4 > this.bytes.length) this.bytes = withRoom(this.bytes);
    for (let word = bits << (32 - length - (this.position & 7)); word !== 0; word <<= 8) {
      this.bytes[index++]! |= word >>> 24;
    }
    this.position += length;
  }
}

export class BitReader extends BitStream {
  /** Every code holds a one, so the zeros that pad the last byte are none. */
  hasMore(): boolean {
    const bitsLeft = this.bytes.length * 8 - this.position;
    return bitsLeft >= 8 || (bitsLeft > 0 && (this.bytes.at(-1)! & ((1 << bitsLeft) - 1)) !== 0);
  }

  read(channel: number): number {
    const plainBits = this.plainBits(channel);
    let length = plainBits;
    while (this.nextBit() === 0) length++;
    let code = 1;
    while (length-- > 0) code = 2 * code + this.nextBit();
    const value = code - (1 << plainBits);
    this.learn(channel, value);
    return value & 1 ? -(value + 1) / 2 : value / 2;
  }

  private nextBit(): number {
    const byte = this.bytes[this.position >> 3];
    if (byte === undefined) throw new RangeError('A stored track is cut short.');
    return (byte >> (7 - (this.position++ & 7))) & 1;
  }
}
