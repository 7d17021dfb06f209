export { ProfilePlot as Plot } from './ProfilePlot';
