barbecue-chicken:
  title: Sticky {chicken:plural} in {sauce}
  picture: poultry-leg
  minutes: 50
  servings: 2
  ingredients:
    chicken: 600 g chicken drumsticks | chicken wings | chicken thighs
    sauce: 6 tbsp barbecue sauce | teriyaki sauce | sweet chilli sauce | hoisin sauce
    oil: 1 tbsp oil
  extras:
    side: 200 g coleslaw | potato salad
  steps:
    - Heat the oven to 200°C (400°F). Pat the {chicken} dry, rub with the {oil}, season and spread on a lined tray.
    - Roast for 25 minutes, then pour off the fat and brush with half the {sauce}.
    - Roast for 15–20 minutes more, turning and brushing with the rest halfway, until the juices run clear and there is no pink at the bone.
    - "[Serve with the {side}.]"

salt-and-pepper-wings:
  title: Crisp salt and pepper {chicken:plural}
  picture: poultry-leg
  minutes: 50
  servings: 2
  ingredients:
    chicken: 600 g chicken wings | chicken drumsticks
    flour: 4 tbsp @flour | cornflour
    pepper: 1.5 tsp black pepper
    salt: 1 tsp salt
    oil: 2 tbsp oil
  extras:
    dip: 4 tbsp hot sauce | ranch dressing | sweet chilli sauce | barbecue sauce
  steps:
    - Heat the oven to 220°C (425°F) and grease a tray with the {oil}.
    - Dry the {chicken} well and toss with the {flour}, {salt} and {pepper}. Shake off the excess.
    - Bake, well spaced, for 40 minutes, turning once, until crisp with no pink at the bone.[ Serve with the {dip}.]

chicken-traybake:
  title: "{chicken} and {potatoes} traybake"
  picture: poultry-leg
  minutes: 50
  servings: 2
  ingredients:
    chicken: 500 g chicken thighs | chicken drumsticks
    potatoes: 450 g any potatoes | sweet potatoes
    oil: 2 tbsp oil
  extras:
    onion: 1 pcs any onion | fennel
    lemon: 0.5 pcs lemons
    herbs: 2 tsp @woody-herbs
  steps:
    - Heat the oven to 200°C (400°F). Cut the {potatoes}[ and {onion}] into wedges and toss in a roasting tin with the {oil}[, the {herbs}], salt and pepper.
    - Season the {chicken} and sit on top, so that the juices baste the vegetables.
    - Roast for 40–45 minutes, until golden, the juices run clear and no pink remains.[ Squeeze over the {lemon}.]

schnitzel:
  title: "{meat} schnitzel"
  picture: cut-of-meat
  minutes: 20
  servings: 2
  ingredients:
    meat: 300 g chicken breasts | turkey breast | pork loin | veal
    crumbs: 70 g breadcrumbs | crackers
    egg: 1 pcs eggs
    oil: 5 tbsp oil
  extras:
    flour: 2 tbsp @flour
    lemon: 0.5 pcs lemons
    salad: 60 g @salad
  steps:
    - Slice the {meat} into cutlets and beat to 5 mm thick between sheets of baking paper. Season[ and dust with the {flour}].
    - Dip in the beaten {egg}, then press into the {crumbs:prepared}.
    - Fry in the {oil} over a medium-high heat for 3 minutes a side, until deep gold with no pink inside.
    - Drain on kitchen paper[ and serve with the {salad}].[ Squeeze over the {lemon}.]

lemon-chicken:
  title: Lemon butter {chicken}
  picture: shallow-pan-of-food
  minutes: 20
  servings: 2
  ingredients:
    chicken: 300 g chicken breasts | turkey breast | chicken
    lemon: 1 pcs lemons
    butter: 30 g butter
    liquid: 100 ml water | white wine | @stock
    oil: 1 tbsp oil
  extras:
    capers: 1 tbsp capers
    parsley: 1 tbsp parsley
  steps:
    - Slice the {chicken} into 1 cm cutlets and season. Fry in the {oil} over a medium-high heat for 3–4 minutes a side, until no pink remains inside. Lift out.
    - Add the {liquid} and the juice of the {lemon}, scrape the pan and boil until reduced by half.
    - Off the heat, swirl in the cold {butter}[ and the {capers}]. Turn the meat in the sauce[ and scatter with the {parsley:prepared}].

honey-mustard-chicken:
  title: "{honey} and mustard chicken[ with {vegetable:plural}]"
  picture: poultry-leg
  minutes: 40
  servings: 2
  ingredients:
    chicken: 450 g chicken thighs | chicken drumsticks
    honey: 2 tbsp honey | maple syrup
    mustard: 2 tbsp any mustard
    oil: 1 tbsp oil
  extras:
    vegetable: 300 g carrots | parsnips
  steps:
    - Heat the oven to 190°C (375°F). Stir the {honey}, {mustard} and {oil} together with salt in a snug baking dish.
    - "[Cut the {vegetable} into thin batons and add to the dish. ]Add the {chicken} and turn to coat."
    - Bake for 35–40 minutes, basting twice, until burnished, the juices run clear and no pink remains. Add a splash of water if the glaze darkens early.

pizzaiola-chicken:
  title: "{chicken} baked with tomato and {cheese}"
  picture: shallow-pan-of-food
  minutes: 30
  servings: 2
  ingredients:
    chicken: 300 g chicken breasts | turkey breast | chicken
    sauce: 250 g pasta sauce | passata
    cheese: 100 g mozzarella | @melting-cheese
    oil: 1 tbsp oil
  extras:
    olives: 30 g olives
    basil: 5 g basil
  steps:
    - Heat the oven to 200°C (400°F). Slice the {chicken} into 2 cm steaks, season and brown in the {oil} for 2 minutes a side.
    - Spread the {sauce}[ and {olives:prepared}] in a baking dish, lay the meat on top and cover with the {cheese:prepared}.
    - Bake for 18 minutes, until bubbling and the meat has no pink in the thickest part.[ Tear over the {basil}.]

stuffed-chicken:
  title: Chicken stuffed with {cheese}[ and {greens}]
  picture: poultry-leg
  minutes: 35
  servings: 2
  ingredients:
    chicken: 2 pcs chicken breasts
    cheese: 70 g cream cheese | goat’s cheese | ricotta | feta
    oil: 1 tbsp oil
  extras:
    greens: 30 g spinach | sun-dried tomatoes
    bacon: 4 slices bacon | prosciutto
  steps:
    - Heat the oven to 200°C (400°F). Mash the {cheese} with plenty of pepper[ and the finely chopped {greens}].
    - Cut a deep pocket in the side of the {chicken}, fill and press shut.[ Wrap in the {bacon}.]
    - Brush with the {oil}, season and bake for 25–28 minutes, until the juices run clear and no pink remains in the thickest part.

tikka-chicken:
  title: Grilled {chicken} tikka
  picture: oden
  minutes: 30
  servings: 2
  ingredients:
    chicken: 350 g @chicken
    yoghurt: 100 g @yoghurt
    spice: 1.5 tbsp curry paste | garam masala | curry powder
  extras:
    garlic: 2 cloves garlic
    onion: 1 pcs any onion | any bell peppers
    bread: 2 pcs naan | @flatbread
  steps:
    - Mix the plain {yoghurt} with the {spice}[, the {garlic:prepared}] and salt. Cut the {chicken} into 3 cm pieces, stir in and leave for 15 minutes.
    - Heat the grill to high. Spread the pieces on a foil-lined tray[ with the {onion} cut into chunks].
    - Grill for 12 minutes, turning once, until charred in spots with no pink inside.[ Serve in the warmed {bread}.]

paprika-chicken:
  title: "{meat} paprikash"
  picture: pot-of-food
  minutes: 35
  servings: 2
  ingredients:
    meat: 350 g chicken thighs | @chicken | pork loin
    onion: 1 pcs any onion
    paprika: 1 tbsp paprika
    cream: 100 g sour cream | crème fraîche
    liquid: 200 ml water | @stock
    oil: 1 tbsp oil
  extras:
    pepper: 1 pcs any bell peppers
  steps:
    - Cut the {meat} into chunks, season and brown in the {oil} over a high heat for 4 minutes.
    - Add the {onion:prepared}[ and {pepper:prepared}] and cook over a medium heat for 6 minutes. Stir in the {paprika} off the heat, as it scorches easily.
    - Add the {liquid}, cover and simmer for 15 minutes, until no pink remains in the meat.
    - Stir in the {cream} and warm through without boiling.

chicken-and-vegetable-skillet:
  title: Pan-fried {chicken} with {vegetable:plural}
  picture: shallow-pan-of-food
  minutes: 20
  servings: 2
  ingredients:
    chicken: 320 g @chicken
    vegetable: 300 g any green beans | any broccoli | courgettes | asparagus | frozen vegetables | Brussels sprouts
    oil: 2 tbsp oil
  extras:
    garlic: 2 cloves garlic
    butter: 15 g @butter
  steps:
    - Cut the {chicken} into boneless pieces 2 cm thick and season well. Fry in the {oil} over a medium-high heat for 5 minutes a side, until well browned with no pink inside. Rest on a plate.
    - Add the {vegetable:prepared}[ and {garlic:prepared}] to the pan with a good splash of water. Scrape up the browned bits, cover and cook for 3–6 minutes, until tender.
    - Return the meat and its juices[, add the {butter}] and toss to coat.

roast-chicken:
  title: Simple roast chicken[ with {potatoes:plural}]
  picture: poultry-leg
  minutes: 100
  servings: 4
  ingredients:
    chicken: 1 pcs whole chicken
    fat: 2 tbsp oil | 30 g @butter
  extras:
    potatoes: 800 g any potatoes | carrots | parsnips
    lemon: 1 pcs lemons
  steps:
    - Heat the oven to 190°C (375°F). Rub the {chicken} with the {fat} and plenty of salt and pepper.[ Halve the {lemon} and put it inside.]
    - "[Cut the {potatoes} into large chunks and scatter around the bird.]"
    - Roast for 45 minutes per kilo plus 20 minutes, basting once, until the juices run clear from the thickest part of the thigh and no pink remains.
    - Rest for 10 minutes before carving.

chicken-pot-pie:
  title: Chicken and {vegetable} pot pie
  picture: pie
  minutes: 40
  servings: 2
  ingredients:
    chicken: 250 g cooked chicken
    vegetable: 200 g leeks | @mushrooms | frozen vegetables
    cream: 150 g crème fraîche | cream cheese | white sauce | 150 ml double cream
    pastry: 160 g puff pastry | shortcrust pastry
    water: 100 ml water
    oil: 1 tbsp oil
  extras:
    mustard: 2 tsp any mustard
  steps:
    - Heat the oven to 200°C (400°F). Soften the {vegetable:prepared} in the {oil} over a medium heat for 7 minutes.
    - Stir in the {chicken:prepared}, {cream}[, {mustard}] and {water}. Season, bring to a simmer and tip into a pie dish.
    - Cover with the rolled {pastry} and cut a slit. Bake for 25 minutes, until golden and piping hot in the middle.

chicken-divan:
  title: Creamy chicken and {vegetable} bake
  picture: shallow-pan-of-food
  minutes: 25
  servings: 2
  ingredients:
    chicken: 250 g cooked chicken | tinned chicken
    vegetable: 300 g any broccoli | cauliflower | leeks | asparagus
    sauce: 120 g cream cheese | crème fraîche | mascarpone
    milk: 100 ml any milk
  extras:
    mustard: 2 tsp any mustard
    topping: 50 g any cheese | breadcrumbs | crackers
  steps:
    - Heat the oven to 220°C (425°F). Boil the {vegetable:prepared} for 3 minutes and drain.
    - In the same pan, warm the {sauce} with the {milk}[ and {mustard}] until smooth. Season well and fold in the {vegetable} and {chicken:prepared}.
    - Tip into a baking dish[, cover with the {topping:prepared}] and bake for 15 minutes, until browned and piping hot.

crisp-chicken-thighs:
  title: Slow-fried chicken thighs[ with {side:plural}]
  picture: poultry-leg
  minutes: 35
  servings: 2
  ingredients:
    chicken: 4 pcs chicken thighs
    oil: 1 tbsp oil
  extras:
    side: 200 g any tomatoes | @mushrooms | any onion | leeks | cabbage
    lemon: 0.5 pcs lemons
  steps:
    - Dry the {chicken} and season generously. Lay skin or smooth side down in the {oil} and cook over a medium-low heat for 15 minutes without moving, until deep gold.
    - Turn over[, tuck the {side:prepared} around them] and half cover. Cook for 12–15 minutes more, until the juices run clear and the thickest part has no pink.
    - Rest for 3 minutes[, then squeeze over the {lemon}].
