import * as z from 'zod';

// Zod would otherwise try `new Function`, which a browser reports as breaking the content policy.
z.config({ jitless: true });
