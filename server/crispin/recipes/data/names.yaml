# How a food reads in a recipe, where the catalog's name in lower case would be wrong.

capitalized_words:
  [Brazil, Brussels, Cajun, Canadian, Chinese, Dijon, Edam, Emmental, English, Gouda, Greek, Gruyère,
   Jack, Jerusalem, Leicester, Manchego, Monterey, Savoy, Tenderstem, Worcestershire]

# Only the ingredient list shows these: "tinned tuna" there is "the tuna" in a step.
state_words: [cooked, deli, flavoured, frozen, grated, liquid, tinned, whole]

# `listed` is for the ingredient list, `plural` for steps and `singular` for titles.
forms:
  Brussels sprouts: { singular: sprout }
  Red Leicester: { listed: Red Leicester, plural: Red Leicester }
  beans: { listed: tinned beans }
  beef mince: { singular: beef }
  bell peppers: { plural: peppers }
  black beans: { listed: tinned black beans }
  bread rolls: { plural: rolls }
  burger buns: { plural: buns }
  cheese slices: { plural: cheese }
  chicken breasts: { plural: chicken }
  chicken drumsticks: { singular: chicken }
  chicken mince: { singular: chicken }
  chicken thighs: { singular: chicken }
  chickpeas: { listed: tinned chickpeas }
  chillies: { plural: chilli }
  cookies: { singular: cookie }
  fresh pasta: { plural: pasta }
  fromage frais: { singular: fromage frais }
  frozen yoghurt: { plural: frozen yoghurt }
  gluten-free bread: { plural: bread }
  gluten-free pasta: { plural: pasta }
  hot dog buns: { plural: buns }
  kidney beans: { listed: tinned kidney beans }
  kiwi fruit: { singular: kiwi }
  lamb mince: { singular: lamb }
  liquid egg: { plural: eggs }
  long-life milk: { plural: milk }
  macaroni cheese: { listed: boxed macaroni cheese }
  olives: { singular: olive }
  pinto beans: { listed: tinned pinto beans }
  pitta bread: { plural: pittas }
  pork loin: { plural: pork }
  pork mince: { singular: pork }
  salad leaves: { singular: salad }
  semi-skimmed milk: { plural: milk }
  stewing beef: { plural: beef }
  stir-fry vegetables: { plural: vegetables }
  stock cubes: { listed: stock made from cubes, plural: stock }
  string cheese: { singular: cheese }
  turkey breast: { plural: turkey }
  turkey mince: { singular: turkey }
  water: { plural: measured water }
  white beans: { listed: tinned white beans }
  white bread: { plural: bread }
  wholemeal bread: { plural: bread }

# What `{slot:prepared}` says. A food that is absent here needs no preparation.
preparations:
  "chopped {}":
    [onions, red onions, shallots, garlic, tomatoes, parsley, chives, basil, dill, fresh herbs,
     chervil, tarragon, coriander, mint, bacon, pancetta, nuts, almonds, Brazil nuts, cashews,
     hazelnuts, macadamias, peanuts, pecans, pistachios, walnuts, dates, dried apricots, prunes,
     sun-dried tomatoes, roasted peppers, artichoke hearts, kimchi, pak choi, asparagus, rhubarb,
     chocolate, dark chocolate, Tenderstem broccoli, tinned peaches, vegetables]
  "crumbled {}": [feta, goat’s cheese, blue cheese, seaweed]
  "crushed {}": [crackers, graham crackers, biscuits, cookies, pretzels]
  "cubed {}": [aubergine, tofu, sweet potatoes, corned beef, tinned meat, mangoes]
  "drained {}":
    [beans, black beans, kidney beans, pinto beans, white beans, chickpeas, tinned sweetcorn,
     tinned peas, tinned green beans, tinned vegetables, tinned pineapple, tinned tuna,
     tinned salmon, tinned fish, tinned chicken, sardines, sauerkraut, tinned lentils]
  "grated {}":
    [cheese, grated cheese, cheddar, Edam, Emmental, Gouda, Gruyère, Manchego, Monterey Jack,
     provolone, Red Leicester, parmesan, pecorino, vegan cheese, ginger]
  "halved {}": [cherry tomatoes, Brussels sprouts, baby corn, grapes, olives]
  "peeled {}": [prawns, frozen prawns]
  "segmented {}": [oranges, mandarins]
  "shredded {}":
    [cabbage, red cabbage, Savoy cabbage, Chinese leaf, kale, chard, spring greens, cooked chicken,
     cooked turkey, string cheese]
  "sliced {}":
    [mushrooms, chestnut mushrooms, portobello mushrooms, oyster mushrooms, shiitake mushrooms,
     bell peppers, green peppers, red peppers, yellow peppers, chillies, jalapeños, spring onions,
     leeks, celery, fennel, courgettes, cucumber, radishes, avocados, gherkins, smoked sausage,
     hot dogs, chorizo, squid, brie, camembert, apples, green apples, pears, bananas, strawberries,
     peaches, nectarines, apricots, plums, figs, kiwi fruit]
  "split {}": [bagels, baguette, bread rolls, burger buns, English muffins, hot dog buns]
  "stoned {}": [cherries]
  "thinly sliced {}": [carrots, baby carrots]
  "torn {}":
    [mozzarella, burrata, cheese slices, ham, deli turkey, deli chicken, salami, lunch meat,
     bologna, pastrami, roast beef, prosciutto, lettuce, iceberg lettuce, romaine lettuce,
     radicchio, chicory]
  "trimmed {}": [green beans]
  "{} chunks": [pineapple]
  "{} florets": [broccoli, cauliflower]
  "{} kernels": [sweetcorn]
