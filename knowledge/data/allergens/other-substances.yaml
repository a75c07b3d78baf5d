# Foods, materials and inactive ingredients.

peanut: {name: Peanut, aliases: [peanut oil, arachis oil, groundnut], labelWords: [peanut, arachis]}
tree-nut: {name: Tree nuts, aliases: [nut, almond, walnut, cashew, pecan], labelWords: [tree nut]}
soy: {name: Soy, aliases: [soya, soybean, soybean oil, soy lecithin, soya lecithin], labelWords: [soy, soya, soybean]}
egg: {name: Egg, aliases: [egg protein, egg lecithin], labelWords: [egg]}
milk-protein: {name: Milk, aliases: [milk protein, dairy, cow's milk, casein], labelWords: [milk protein, cow's milk]}
lactose: {name: Lactose, labelWords: [lactose]}
wheat: {name: Wheat or gluten, aliases: [wheat, gluten], labelWords: [wheat, gluten]}
corn: {name: Corn, aliases: [maize], labelWords: [corn]}
sesame: {name: Sesame, aliases: [sesame oil], labelWords: [sesame]}
fish: {name: Fish, labelWords: [fish]}
shellfish: {name: Shellfish, aliases: [shrimp, crab, lobster, seafood], labelWords: [shellfish]}
gelatin: {name: Gelatin, labelWords: [gelatin]}
pork: {name: Pork or red meat, aliases: [pork, beef, red meat, alpha-gal], labelWords: [pork, porcine, alpha-gal]}
yeast: {name: Yeast, labelWords: [yeast]}
latex: {name: Latex, aliases: [natural rubber, rubber, natural rubber latex], labelWords: [latex, natural rubber]}
adhesive: {name: Adhesive, aliases: [tape, adhesive tape, bandage], labelWords: [adhesive]}
sulfite: {name: Sulfites, aliases: [sulphite, metabisulfite, bisulfite], labelWords: [sulfite, metabisulfite, bisulfite]}
tartrazine: {name: Yellow dye No. 5, aliases: [tartrazine, yellow dye, yellow 5, FD&C yellow 5], labelWords: [tartrazine, yellow no. 5]}
red-dye: {name: Red dye, aliases: [red 40, red dye 40, carmine], labelWords: [red no. 40, carmine]}
castor-oil-solvent: {name: Polyoxyl castor oil, aliases: [Cremophor], labelWords: [cremophor, polyoxyl 35 castor oil, polyoxyethylated castor oil]}
polysorbate: {name: Polysorbate, aliases: [polysorbate 80], labelWords: [polysorbate]}
paraben: {name: Parabens, labelWords: [paraben]}
thimerosal: {name: Thimerosal, labelWords: [thimerosal]}
lanolin: {name: Lanolin, aliases: [wool], labelWords: [lanolin]}
ragweed: {name: Ragweed}
bee-sting: {name: Bee stings, aliases: [bee, bee venom, wasp, insect sting]}
pollen: {name: Pollen, aliases: [grass, seasonal, hay fever]}
dust: {name: Dust or mold, aliases: [dust, dust mite, mold]}
animal-dander: {name: Pets, aliases: [cat, dog, pet dander, animal dander]}
nickel: {name: Nickel}
