import { checkBundles } from '../release/checkBundles.js';
import { checkFunctionsUpload } from '../release/checkFunctionsUpload.js';
import { checkNativeConfig } from '../release/checkNativeConfig.js';

checkNativeConfig();
checkFunctionsUpload();
checkBundles();
