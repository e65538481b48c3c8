const { z } = require('zod');

const RELEASE_VARIABLES = [
  // Both platforms block unencrypted requests in a release build.
  { name: 'SERVER_URL', schema: z.url({ protocol: /^https$/ }), expected: 'an https URL' },
  { name: 'SUPPORT_EMAIL', schema: z.email(), expected: 'an e-mail address' },
];

/** Throws unless `environment` holds every value that a release build needs. */
function assertReleaseConfig(environment) {
  for (const { name, schema, expected } of RELEASE_VARIABLES) {
    if (!schema.safeParse(environment[name]).success) {
      throw new Error(
        `${name} must be ${expected} in a release build, received ${environment[name]}`,
      );
    }
  }
}

module.exports = { assertReleaseConfig };
