/** Build configuration that the bundler inlines. */
declare const process: {env: {API_URL?: string}};
