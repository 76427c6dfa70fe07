import Bowser from 'bowser';

const MAX_AGENT_LENGTH = 300;

/** A name by which someone can tell their sessions apart, such as "Chrome, Windows". */
export const describeDevice = (userAgent = '') => {
  // The phone app sends its platform's default user agent.
  if (userAgent.startsWith('okhttp')) {
    return 'Turnwell, Android';
  }
  if (userAgent.includes('CFNetwork')) {
    return 'Turnwell, iOS';
  }
  const parsed = userAgent ? Bowser.parse(userAgent.slice(0, MAX_AGENT_LENGTH)) : undefined;
  return [parsed?.browser.name, parsed?.os.name].filter(Boolean).join(', ');
};
