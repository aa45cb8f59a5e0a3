sausages-and-mash:
  title: "{sausages:plural} and mash[ with fried {onion}]"
  picture: fork-and-knife-with-plate
  minutes: 30
  servings: 2
  ingredients:
    sausages: 4 pcs any sausages
    potatoes: 500 g potatoes | sweet potatoes
    dairy: 30 g @butter | 80 ml @milk
    oil: 1 tsp oil
  extras:
    onion: 1 pcs any onion
    mustard: 2 tsp any mustard
    gravy: 200 ml gravy
  steps:
    - Peel and quarter the {potatoes} and boil in salted water for 18 minutes, until soft.
    - Meanwhile, fry the {sausages} in the {oil} over a medium heat for 15–18 minutes, turning, until brown with no pink inside.[ Slice the {onion} and let it soften in the pan beside them.]
    - Drain the potatoes and mash with the {dairy}[ and {mustard}]. Season and top with the sausages[ and the hot {gravy}].

toad-in-the-hole:
  title: Toad in the hole
  picture: pie
  minutes: 45
  servings: 2
  ingredients:
    sausages: 4 pcs any sausages
    flour: 100 g flour
    eggs: 2 pcs eggs
    milk: 150 ml @milk
    oil: 2 tbsp oil
  steps:
    - Heat the oven to 220°C (425°F). Roast the {sausages} with the {oil} in a snug metal tin for 12 minutes.
    - Whisk the {flour}, {eggs} and {milk} with a pinch of salt until smooth.
    - Pour the batter into the hot tin. Bake for 25 minutes without opening the door, until risen and brown and the sausages have no pink inside.

sausage-and-bean-pot:
  title: "{sausages} and {beans} casserole"
  picture: pot-of-food
  minutes: 30
  servings: 2
  ingredients:
    sausages: 4 pcs any sausages
    beans: 400 g white beans | any beans | chickpeas
    tomatoes: 400 g tinned tomatoes | passata
    oil: 1 tsp oil
  extras:
    onion: 1 pcs any onion | leeks
    herbs: 1 tsp paprika | @woody-herbs
  steps:
    - Brown the {sausages} in the {oil} over a medium-high heat for 6 minutes.[ Add the {onion:prepared} and cook for 4 minutes.]
    - Add the {tomatoes}[, {herbs}] and {beans:prepared} with a splash of water.
    - Simmer for 18 minutes, until the sauce is thick and the sausages have no pink inside. Season with pepper.

franks-and-beans:
  title: Campfire beans with {sausage:plural}
  picture: pot-of-food
  minutes: 15
  servings: 2
  ingredients:
    beans: 400 g baked beans
    sausage: 180 g hot dogs | smoked sausage | 120 g ham | bacon
    oil: 1 tsp oil
  extras:
    onion: 0.5 pcs any onion
    sauce: 1 tbsp barbecue sauce | 1 tsp any mustard
    bread: 2 slices @bread
  steps:
    - Fry the {sausage:prepared}[ and {onion:prepared}] in the {oil} over a medium-high heat for 6 minutes, until well browned.
    - Add the {beans}[ and {sauce}] and simmer gently for 5 minutes, until thick and piping hot.
    - Season with pepper[ and serve with the toasted {bread}].

sausage-and-sauerkraut:
  title: "{sausage:plural} with sauerkraut[ and {apple}]"
  picture: shallow-pan-of-food
  minutes: 25
  servings: 2
  ingredients:
    sausage: 280 g smoked sausage | hot dogs
    sauerkraut: 300 g sauerkraut
    liquid: 120 ml water | apple juice | beer | cider
    oil: 1 tbsp oil
  extras:
    apple: 1 pcs any apples
    potatoes: 350 g any potatoes
  steps:
    - "[Cut the {potatoes} into chunks and boil for 15 minutes to serve alongside.]"
    - Cut the {sausage} into short lengths and brown in the {oil} over a medium-high heat for 5 minutes.[ Add the sliced {apple} for the last 2.]
    - Add the {sauerkraut:prepared} and the {liquid}. Cover and simmer for 12 minutes, until mellow and piping hot.

sausage-and-peppers:
  title: Roast {sausages:plural} with {vegetable:plural}
  picture: shallow-pan-of-food
  minutes: 40
  servings: 2
  ingredients:
    sausages: 4 pcs any sausages
    vegetable: 400 g any bell peppers | any potatoes | sweet potatoes | any squash | fennel | parsnips | any apples
    oil: 1 tbsp oil
  extras:
    onion: 1 pcs any onion
    glaze: 1 tbsp balsamic vinegar | honey | wholegrain mustard
  steps:
    - Heat the oven to 200°C (400°F). Cut the {vegetable}[ and {onion}] into slim wedges and toss in a roasting tin with the {oil}, salt and pepper.
    - Tuck in the {sausages} and roast for 30–35 minutes, turning once, until everything is browned and the sausages have no pink inside.
    - "[Stir the {glaze} through the hot tin before serving.]"

chilli-dogs:
  title: Chilli dogs[ with {cheese}]
  picture: hot-dog
  minutes: 15
  servings: 2
  ingredients:
    sausages: 4 pcs hot dogs
    buns: 4 pcs hot dog buns | bread rolls
    chilli: 250 g tinned chilli | chilli con carne
  extras:
    cheese: 50 g any cheese
    onion: 0.25 pcs any onion
  steps:
    - Simmer the {chilli} for 5 minutes, until thick and piping hot. Heat the {sausages} in barely simmering water for 5 minutes.
    - Split the {buns}, add the sausages and spoon over the chilli.
    - "[Top with the {cheese:prepared} and grill for 2 minutes. ][Scatter with the raw {onion:prepared}.]"

griddled-hot-dogs:
  title: Charred {sausages:plural} in toasted {buns:plural}[ with {topping:plural}]
  picture: hot-dog
  minutes: 15
  servings: 2
  ingredients:
    sausages: 4 pcs hot dogs | 250 g smoked sausage
    buns: 4 pcs hot dog buns | bread rolls | 1 pcs baguette
    oil: 1 tbsp oil
  extras:
    topping: 150 g any onion | any bell peppers | sauerkraut
    sauce: 1 tbsp any mustard | ketchup | relish
  steps:
    - Split the {sausages} lengthways. Fry in the {oil} over a medium-high heat for 3 minutes a side, until blistered and piping hot. Lift out.
    - "[Fry the {topping:prepared} in the same pan for 6 minutes, until browned at the edges.]"
    - Open the {buns}, toast cut side down in the pan and fill.[ Finish with the {sauce}.]

biscuits-and-gravy:
  title: Southern biscuits with sausage gravy
  picture: fork-and-knife-with-plate
  minutes: 25
  servings: 2
  ingredients:
    sausages: 3 pcs sausages
    dough: 220 g biscuit dough
    milk: 350 ml any milk
    flour: 2 tbsp flour
  steps:
    - Bake the {dough} as the pack directs.
    - Skin the {sausages} and fry over a medium heat for 8 minutes, breaking up the meat, until browned with no pink left.
    - Stir in the {flour} for 1 minute, then add the {milk} a little at a time. Simmer for 4 minutes, until thick, and add lots of pepper.
    - Split the biscuits and ladle the gravy over.

cooked-breakfast:
  title: "{meat} and egg fry-up"
  picture: cooking
  minutes: 20
  servings: 1
  ingredients:
    meat: 2 pcs sausages
    eggs: 2 pcs eggs
    oil: 2 tsp oil
  extras:
    bacon: 2 slices bacon | black pudding
    vegetable: 100 g @mushrooms | tomatoes
    beans: 200 g baked beans
    bread: 1 slices @bread
  steps:
    - Fry the {meat} in the {oil} in a large pan over a medium heat for 15 minutes, turning, until brown with no pink inside.
    - "[Add the {bacon} to the pan and cook until crisp on both sides. ][Halve the {vegetable} and fry in the fat for 5 minutes.]"
    - "[Warm the {beans} in a saucepan. ][Toast the {bread}.]"
    - Make room in the pan, crack in the {eggs} and fry for 3 minutes, until the whites are firm.

sausage-and-corn-skillet:
  title: "{sausage} and {vegetable} skillet"
  picture: shallow-pan-of-food
  minutes: 20
  servings: 2
  ingredients:
    sausage: 250 g smoked sausage | 150 g chorizo
    vegetable: 350 g cabbage | @sweetcorn | any green beans | courgettes | Brussels sprouts | 400 g chickpeas
    oil: 1 tsp oil
  extras:
    onion: 1 pcs any onion
    vinegar: 2 tsp any vinegar
  steps:
    - Fry the {sausage:prepared} in the {oil} over a medium heat for 6 minutes, until browned. Lift out, leaving the fat.
    - Turn up the heat and fry the {vegetable:prepared}[ and {onion:prepared}] for 8 minutes, until tender and catching in places.
    - Return the meat and toss until piping hot. Season with pepper[ and the {vinegar}].

pigs-in-blankets:
  title: "{sausages:plural} baked in {dough}"
  picture: croissant
  minutes: 25
  servings: 2
  ingredients:
    sausages: 4 pcs hot dogs | 240 g smoked sausage
    dough: 200 g puff pastry | biscuit dough | pizza dough
  extras:
    cheese: 40 g any cheese
    dip: 2 tbsp any mustard | ketchup
  steps:
    - Heat the oven to 200°C (400°F). Roll the {dough} 4 mm thick and cut into wide strips.[ Scatter with the {cheese:prepared}.]
    - Cut the {sausages} into finger lengths, roll each in a strip and set seam down on a lined tray.
    - Bake for 15–18 minutes, until golden and piping hot.[ Serve with the {dip}.]
