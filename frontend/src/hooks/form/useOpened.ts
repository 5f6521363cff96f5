import { useState } from 'react';

/** A record as it was when its form opened. A save writes only what differs from this. */
export const useOpened = <Opened>(record: Opened) => useState(record)[0];
