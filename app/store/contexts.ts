import { createContext } from 'react';
import type { Runtime } from '../runtime';
import type { Session } from './session';

export const RuntimeContext = createContext<Runtime | null>(null);
export const SessionContext = createContext<Session | null>(null);
