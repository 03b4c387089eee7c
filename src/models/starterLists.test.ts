import { getColorFamily } from '../utils/colorFamilies';
import { STARTER_COLORS } from './starterLists';

it.each([
  ['white', ['Titanium White', 'Unbleached Titanium', 'Pearl White']],
  ['black', ['Mars Black', 'Ivory Black', 'Carbon Black']],
  ['gray', ["Payne's Gray", 'Neutral Gray', 'Silver']],
  ['yellow', ['Lemon Yellow', 'Cadmium Yellow', 'Naples Yellow', 'Yellow Ochre', 'Gold']],
  ['orange', ['Cadmium Orange']],
  ['red', ['Cadmium Red', 'Naphthol Red', 'Alizarin Crimson']],
  ['pink', ['Quinacridone Magenta', 'Permanent Rose']],
  ['purple', ['Dioxazine Purple']],
  [
    'blue',
    ['Ultramarine Blue', 'Phthalo Blue', 'Prussian Blue', 'Cobalt Blue', 'Cerulean Blue', 'Primary Cyan'],
  ],
  ['teal', ['Turquoise Blue', 'Cobalt Teal']],
  ['green', ['Phthalo Green', 'Emerald Green', 'Sap Green', "Hooker's Green", 'Light Green Permanent']],
  ['brown', ['Raw Sienna', 'Burnt Sienna', 'Raw Umber', 'Burnt Umber', 'Copper', 'Bronze']],
])('assigns the expected starter colors to the %s family', (family, expectedNames) => {
  const colors = STARTER_COLORS.filter(color => getColorFamily(color.hex) === family);
  expect(colors.map(color => color.name)).toEqual(expectedNames);
});
