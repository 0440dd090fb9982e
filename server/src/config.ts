export interface Config {
  databaseUrl: string;
  smtpUrl: string;
  mailFrom: string;
  allowedEmailDomains: string[];
  authSecret: string;
  mediaDirectory: string;
  publicUrl: string;
  communityName: string;
  contactEmail: string;
  host: string;
  port: number;
  logLevel: string;
  pushGatewayUrl: string | undefined;
  appBundleId: string | undefined;
}

export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const getVariable = (name: string): string => {
    const value = environment[name];
    if (!value) throw new Error(`${name} is required`);
    return value;
  };
  return {
    databaseUrl: getVariable('DATABASE_URL'),
    smtpUrl: getVariable('SMTP_URL'),
    mailFrom: getVariable('MAIL_FROM'),
    allowedEmailDomains: getVariable('ALLOWED_EMAIL_DOMAINS').split(','),
    authSecret: getVariable('AUTH_SECRET'),
    mediaDirectory: getVariable('MEDIA_DIRECTORY'),
    publicUrl: getVariable('PUBLIC_URL'),
    communityName: getVariable('COMMUNITY_NAME'),
    contactEmail: getVariable('CONTACT_EMAIL'),
    host: environment.HOST ?? '127.0.0.1',
    port: Number(environment.PORT ?? 3000),
    logLevel: environment.LOG_LEVEL ?? 'info',
    pushGatewayUrl: environment.PUSH_GATEWAY_URL,
    appBundleId: environment.APP_BUNDLE_ID,
  };
}
