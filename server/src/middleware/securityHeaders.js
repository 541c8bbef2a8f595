import helmet from 'helmet';

const OWN_OR_MADE_HERE = ["'self'", 'blob:', 'data:'];

export const securityHeaders = () =>
  helmet({
    contentSecurityPolicy: {
      directives: {
        connectSrc: OWN_OR_MADE_HERE,
        fontSrc: OWN_OR_MADE_HERE,
        imgSrc: OWN_OR_MADE_HERE,
        mediaSrc: OWN_OR_MADE_HERE,
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        workerSrc: ["'self'", 'blob:'],
        // The app is also opened over plain http, on this machine or a home network.
        upgradeInsecureRequests: null,
      },
    },
    // Social sign-in comes back in a pop-up, which must still reach the page that opened it.
    crossOriginOpenerPolicy: false,
    crossOriginResourcePolicy: { policy: 'same-site' },
    strictTransportSecurity: { includeSubDomains: false },
  });
