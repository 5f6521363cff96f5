/** Routes have addresses, so that the browser's Back and reload work. */
export const addressBar = { present: true, clear: () => history.replaceState(null, '', '/') };
