import { config } from 'zod';

// The server's content security policy forbids the `new Function` that zod would otherwise try.
config({ jitless: true });
