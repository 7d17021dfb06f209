// Preloaded into workers that run from source. On Node 20 they inherit no loader, and `--import tsx` skips them.
import { register } from 'tsx/esm/api';

register();
