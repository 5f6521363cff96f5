/** The format of the rows that this code reads and writes. It grows by optional fields and kinds. */
export const FORMAT = 2;

/** Names the caller's format in each request. A request without it is format 1. */
export const FORMAT_HEADER = 'evcek-format';
