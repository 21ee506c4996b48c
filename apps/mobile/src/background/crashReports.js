import {startCrashReports} from '../services/device/crashReports';

startCrashReports();
