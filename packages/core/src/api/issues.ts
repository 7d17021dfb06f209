type PathPart = PropertyKey | { readonly key: unknown };

export interface Issue {
  readonly message: string;
  readonly path?: readonly PathPart[];
}

const MAX_MESSAGE_CHARS = 300;

/** A failed validation in words that name the field: `waypoints.1.lat: Invalid value: Expected <=90 but received 95`. */
export function describeIssue({ path = [], message }: Issue): { field: string; message: string } {
  const field = path.map((part) => String(typeof part === 'object' ? part.key : part)).join('.');
  if (/^Invalid key: .* received undefined$/.test(message)) return { field, message: `${field} is missing` };
  return { field, message: (field ? `${field}: ${message}` : message).slice(0, MAX_MESSAGE_CHARS) };
}
