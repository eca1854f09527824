/** Stored with each analysis. Increment the version when a release changes the weights. */
export const CLASSIFIER_NAME = 'saidso-classifier-v3';
