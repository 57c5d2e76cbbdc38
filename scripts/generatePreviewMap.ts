import { writeProjectFile } from './files';
import { readCities } from './places/cities';
import { createBaseMap } from './previewMap/baseMap';
import { createLabels } from './previewMap/labels';

const cities = readCities();
writeProjectFile('dev/previewMap/baseMap.json', JSON.stringify(createBaseMap(cities)));
writeProjectFile('dev/previewMap/labels.json', JSON.stringify(createLabels(cities)));
