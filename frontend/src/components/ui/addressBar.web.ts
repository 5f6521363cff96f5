/** Routes have addresses, so that the browser's Back and reload work. */
export const addressBar = {
  present: true,
  path: () => location.pathname.replace(/^\/|\/$/g, ''),
  clear: () => history.replaceState(null, '', '/'),
};
