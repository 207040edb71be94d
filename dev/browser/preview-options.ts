/** Options in the browser preview's query string. End-to-end tests and screenshots set them. */
export function readPreviewOptions() {
  const parameters = new URLSearchParams(location.search);
  return {
    apiUrl: parameters.get('apiUrl'),
    fontScale: Number(parameters.get('fontScale') ?? 1),
    hasBillingControl: parameters.get('billingControl') !== 'hidden',
  };
}
