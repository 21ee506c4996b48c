#!/usr/bin/env node
import {onModernNode} from '../scripts/modernNode.js';

await onModernNode(() => import('../apps/server/src/cli/index.js'));
