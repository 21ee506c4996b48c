import {z} from 'zod';

// Zod otherwise tries eval, which the content security policy reports.
z.config({jitless: true});
