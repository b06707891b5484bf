import type { Readable } from 'node:stream';
import type { Database } from '../store/database';

export interface FieldValue {
  stringValue?: string;
  bytesValue?: Uint8Array;
  mapValue?: { fields?: Record<string, FieldValue> };
  arrayValue?: { values?: FieldValue[] };
}

interface WriteRequest {
  writes: { update?: { name: string; fields: Record<string, FieldValue> }; delete?: string }[];
}

export interface QueryFilter {
  compositeFilter?: { op: string; filters: QueryFilter[] };
  fieldFilter?: { field: { fieldPath: string }; op: string };
  unaryFilter?: { field: { fieldPath: string }; op: string };
}

export interface StructuredQuery {
  from: { collectionId: string; allDescendants?: boolean }[];
  where?: QueryFilter;
  orderBy?: { field: { fieldPath: string }; direction: string }[];
}

interface ReadRequest {
  structuredQuery?: StructuredQuery;
  structuredAggregationQuery?: { structuredQuery: StructuredQuery };
  documents?: string[];
}

/** The two methods through which the SDK sends everything. It offers no public hook. */
interface Transport {
  request(method: string, request: WriteRequest, ...rest: unknown[]): Promise<unknown>;
  requestStream(method: string, twoWay: boolean, request: ReadRequest, ...rest: unknown[]): Promise<Readable>;
}

/** Lets a test watch, fail or hold up each commit and bulk write. */
export function interceptWrites(
  db: Database,
  intercept: (request: WriteRequest, send: () => Promise<unknown>) => Promise<unknown>,
) {
  const transport = db as unknown as Transport;
  const original = transport.request.bind(transport);
  transport.request = (method, request, ...rest) => {
    const send = () => original(method, request, ...rest);
    return method === 'commit' || method === 'batchWrite' ? intercept(request, send) : send();
  };
}

export function interceptReads(
  db: Database,
  intercept: (
    read: { query?: StructuredQuery; documents?: string[] },
    send: () => Promise<Readable>,
  ) => Promise<Readable>,
) {
  const transport = db as unknown as Transport;
  const original = transport.requestStream.bind(transport);
  transport.requestStream = async (method, twoWay, request, ...rest) => {
    const query = (request.structuredAggregationQuery ?? request).structuredQuery;
    return intercept({ query, documents: request.documents }, () =>
      original(method, twoWay, request, ...rest),
    );
  };
}
