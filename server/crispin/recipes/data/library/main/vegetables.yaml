jacket-potatoes:
  title: Jacket {potatoes:plural} with {topping:plural}
  picture: potato
  minutes: 30
  servings: 2
  ingredients:
    potatoes: 600 g potatoes | sweet potatoes
    topping: 400 g baked beans | tinned chilli | chilli con carne | bolognese
    oil: 2 tsp oil
  extras:
    cheese: 50 g any cheese
  steps:
    - Heat the oven to 220°C (425°F). Prick the {potatoes} and microwave for 10–12 minutes, turning once, until soft.
    - Rub with the {oil} and salt and bake for 15 minutes to crisp the skins. Without a microwave, bake for about an hour in all.
    - Heat the {topping} until piping hot. Split the potatoes and fill[, then top with the {cheese:prepared}].

twice-baked-potatoes:
  title: Twice-baked potatoes with {cheese}
  picture: potato
  minutes: 30
  servings: 2
  ingredients:
    potatoes: 600 g potatoes
    cheese: 80 g any cheese | blue cheese
    dairy: 4 tbsp sour cream | cottage cheese | cream cheese | any milk
  extras:
    onions: 2 pcs spring onions | 1 tbsp chives
    ham: 60 g ham
  steps:
    - Heat the oven to 220°C (425°F). Prick the {potatoes} and microwave for 10–12 minutes, until soft right through.
    - Halve and scoop the flesh into a bowl. Mash with the {dairy}[, the {onions:prepared}][, the {ham:prepared}] and most of the {cheese:prepared}. Season.
    - Pile back into the skins, top with the remaining cheese and bake for 12 minutes, until browned.

potato-hash:
  title: "{meat} and {potatoes} hash"
  picture: shallow-pan-of-food
  minutes: 25
  servings: 2
  ingredients:
    potatoes: 450 g any potatoes | sweet potatoes
    meat: 180 g corned beef | ham | bacon | smoked sausage | tinned meat | roast beef | 100 g chorizo
    oil: 2 tbsp oil
  extras:
    onion: 1 pcs any onion | any bell peppers
    eggs: 2 pcs eggs
  steps:
    - Cut the {potatoes} into 1.5 cm dice, boil for 5 minutes and drain well.
    - Fry in the {oil}[ with the {onion:prepared}] over a medium-high heat for 7 minutes.
    - Add the {meat:prepared}. Press down and cook for 8 minutes, turning only twice, until crusty and piping hot. Season.
    - "[Make hollows, crack in the {eggs} and cover for 4 minutes, until the whites are firm.]"

rosti:
  title: Potato rösti with {topping:plural}
  picture: pancakes
  minutes: 30
  servings: 2
  ingredients:
    potatoes: 500 g potatoes
    topping: 100 g sour cream | smoked salmon | apple sauce | cottage cheese | crème fraîche
    fat: 3 tbsp oil | duck fat
  extras:
    herbs: 1 tbsp chives | dill
  steps:
    - Coarsely grate the {potatoes}, wring dry in a clean towel and toss with salt and pepper.
    - Heat the {fat} in a frying pan over a medium heat. Pat in the potato 1.5 cm deep and cook for 10 minutes, until golden underneath.
    - Turn with the help of a plate and cook for 10 minutes more, until tender inside.
    - Cut into wedges and top with the {topping}[ and {herbs:prepared}].

bubble-and-squeak:
  title: Bubble and squeak with {greens:plural}
  picture: shallow-pan-of-food
  minutes: 25
  servings: 2
  ingredients:
    mash: 400 g mashed potato
    greens: 200 g cabbage | Brussels sprouts | @greens
    fat: 2 tbsp oil | 30 g @butter
  extras:
    eggs: 2 pcs eggs
  steps:
    - Shred the {greens}, boil for 3 minutes and squeeze dry. Mix with the cold {mash} and season well.
    - Press into the hot {fat} in a frying pan and cook over a medium heat for 7 minutes. Fold the crust in, flatten and cook for 7 more, until piping hot.
    - "[Fry the {eggs} until the whites are firm and serve on top.]"

potato-gratin:
  title: "{potatoes} and {cheese} gratin"
  picture: pie
  minutes: 45
  servings: 2
  ingredients:
    potatoes: 500 g potatoes | celeriac | Jerusalem artichokes
    milk: 300 ml any milk | any cream | half-and-half
    cheese: 80 g Gruyère | any cheese | blue cheese
  extras:
    garlic: 1 cloves garlic
    nutmeg: 0.25 tsp nutmeg
    salad: 60 g @salad
  steps:
    - Heat the oven to 200°C (400°F). Peel the {potatoes} and slice as thin as a coin.
    - Simmer gently in the {milk} with[ the {garlic:prepared},][ the {nutmeg},] salt and pepper for 10 minutes, stirring so that nothing sticks.
    - Tip into a shallow dish, cover with the {cheese:prepared} and bake for 25 minutes, until brown and tender.[ Serve with the {salad}.]

cauliflower-cheese:
  title: "{vegetable} cheese"
  picture: fondue
  minutes: 30
  servings: 2
  ingredients:
    vegetable: 500 g cauliflower | any broccoli
    milk: 350 ml @milk
    cheese: 120 g cheddar | any cheese
    flour: 25 g @flour
    fat: 2 tbsp oil | 25 g @butter
  extras:
    mustard: 1 tsp any mustard | mustard powder
  steps:
    - Heat the oven to 220°C (425°F). Boil the {vegetable:prepared} for 4 minutes, drain well and put in a baking dish.
    - Stir the {fat} and {flour} over a medium heat for 1 minute. Whisk in the {milk} gradually and simmer for 3 minutes.
    - Melt in most of the {cheese:prepared}[ with the {mustard}], season and pour over. Top with the rest and bake for 15 minutes, until blistered.

ratatouille:
  title: Stovetop ratatouille
  picture: pot-of-food
  minutes: 40
  servings: 2
  ingredients:
    aubergine: 1 pcs aubergine
    courgette: 1 pcs courgettes
    tomatoes: 400 g tinned tomatoes | any tomatoes
    onion: 1 pcs any onion
    oil: 4 tbsp olive oil
  extras:
    pepper: 1 pcs any bell peppers
    garlic: 2 cloves garlic
    herbs: 1 tsp @woody-herbs
  steps:
    - Cut the {aubergine} and {courgette} into chunks. Brown in most of the {oil} over a high heat for 7 minutes and lift out.
    - Soften the {onion:prepared}[ and {pepper:prepared}] in the remaining oil for 6 minutes.[ Add the {garlic:prepared}.]
    - Add the {tomatoes:prepared}[, the {herbs}] and the browned vegetables. Season and simmer, half covered, for 20 minutes.

roast-vegetable-couscous:
  title: Roast {vegetable} couscous[ with {cheese}]
  picture: shallow-pan-of-food
  minutes: 35
  servings: 2
  ingredients:
    vegetable: 450 g any bell peppers | courgettes | aubergine | any carrots | any squash | cauliflower
    couscous: 130 g couscous
    liquid: 180 ml water | @stock
    oil: 3 tbsp olive oil
  extras:
    spice: 2 tsp harissa | cumin | paprika
    cheese: 80 g feta | goat’s cheese
    lemon: 0.5 pcs lemons
  steps:
    - Heat the oven to 220°C (425°F). Cut the {vegetable} into bite-sized pieces, toss with most of the {oil}[, the {spice}] and salt, and roast for 25 minutes.
    - Boil the {liquid}, pour over the {couscous}, cover for 5 minutes and fluff with a fork.
    - Fold in the vegetables with the remaining oil[ and the juice of the {lemon}]. Season.[ Top with the {cheese:prepared}.]

halloumi-traybake:
  title: Halloumi and {vegetable} traybake
  picture: shallow-pan-of-food
  minutes: 30
  servings: 2
  ingredients:
    halloumi: 225 g halloumi
    vegetable: 400 g any bell peppers | courgettes | cherry tomatoes | broccoli | aubergine
    oil: 2 tbsp olive oil
  extras:
    chickpeas: 400 g chickpeas
    honey: 2 tsp honey | sweet chilli sauce
  steps:
    - Heat the oven to 220°C (425°F). Toss the {vegetable:prepared}[ and {chickpeas:prepared}] with the {oil} and pepper, and roast for 15 minutes.
    - Slice the {halloumi} thickly and lay it on top.
    - Roast for 10 minutes more, until golden at the edges.[ Drizzle with the {honey}.] Eat while the cheese is soft.

beans-and-greens:
  title: Garlicky {beans:plural} and {greens:plural}
  picture: pot-of-food
  minutes: 15
  servings: 2
  ingredients:
    beans: 400 g white beans | chickpeas | beans
    greens: 200 g @greens | spinach
    garlic: 3 cloves garlic
    oil: 3 tbsp olive oil
  extras:
    cheese: 20 g any parmesan
    bread: 2 slices sourdough | @bread
  steps:
    - Slice the {garlic} and sizzle in the {oil} over a medium heat for 1 minute.
    - Add the {beans} with their liquid and simmer for 5 minutes, mashing a few, until creamy.
    - Stir in the {greens:prepared}, cover and cook for 2–5 minutes, until tender. Season[ and add the {cheese:prepared}].
    - "[Spoon over the toasted {bread}.]"

bean-chilli:
  title: "{beans} and {vegetable} chilli"
  picture: pot-of-food
  minutes: 30
  servings: 2
  ingredients:
    beans: 400 g black beans | any beans
    vegetable: 250 g any bell peppers | sweet potatoes | @mushrooms | courgettes | vegetarian mince
    tomatoes: 400 g tinned tomatoes | passata
    spice: 2 tsp chilli powder | paprika | 1 tbsp taco seasoning
    oil: 1 tbsp oil
  extras:
    onion: 1 pcs any onion
    chocolate: 10 g dark chocolate | 1 tsp cocoa powder
  steps:
    - Fry the {vegetable:prepared}[ and {onion:prepared}] in the {oil} over a medium-high heat for 6 minutes. Stir in the {spice}.
    - Add the {tomatoes} and the {beans} with their liquid. Simmer for 20 minutes, until thick and tender.
    - "[Stir in the {chocolate} for depth. ]Season with salt."

bean-burgers:
  title: "{beans} burgers"
  picture: hamburger
  minutes: 25
  servings: 2
  ingredients:
    beans: 400 g black beans | kidney beans | chickpeas | beans
    binder: 40 g breadcrumbs | oats
    buns: 2 pcs @buns | pitta bread
    spice: 2 tsp cumin | paprika | curry powder | taco seasoning | harissa
    oil: 2 tbsp oil
  extras:
    sauce: 2 tbsp any salsa | hummus | mayonnaise | vegan mayonnaise
    salad: 30 g @salad
  steps:
    - Drain the {beans}, keeping the liquid. Mash with the {binder}, {spice} and salt, adding a spoonful of the liquid if the mixture crumbles.
    - Press firmly into patties 2 cm thick and rest for 10 minutes.
    - Fry in the {oil} over a medium heat for 4–5 minutes a side, until crusty.
    - Serve in the toasted {buns}[ with the {salad}].[ Top with the {sauce}.]

tofu-scramble:
  title: Tofu scramble with {vegetable:plural}
  picture: cooking
  minutes: 15
  servings: 2
  ingredients:
    tofu: 300 g tofu
    vegetable: 150 g @mushrooms | any bell peppers | any tomatoes | any onion | kale
    spice: 1 tsp turmeric | curry powder | paprika | cumin
    oil: 2 tbsp oil
  extras:
    savoury: 1 tbsp nutritional yeast | soy sauce
    bread: 2 slices @bread
  steps:
    - Squeeze the water out of the {tofu}, crumble it into rough curds and toss with the {spice}[, the {savoury}] and a good pinch of salt.
    - Give the {vegetable:prepared} a 5-minute start in the {oil} over a medium-high heat.
    - Add the tofu and leave it to colour for 2 minutes before stirring. Cook for 3 minutes more, with a splash of water if you like it soft.[ Heap onto the toasted {bread}.]

cheesy-polenta:
  title: Soft {grain:plural} with {cheese}[ and {topping:plural}]
  picture: bowl-with-spoon
  minutes: 25
  servings: 2
  ingredients:
    grain: 120 g polenta | grits
    cheese: 70 g @finishing-cheese | blue cheese
    liquid: 600 ml water | @stock
    fat: 2 tbsp olive oil | 25 g @butter
  extras:
    topping: 200 g @mushrooms | cherry tomatoes | kale
  steps:
    - Boil the {liquid} with a pinch of salt and whisk in the {grain} in a thin stream. Stir over a low heat for the time on the pack.
    - "[Meanwhile, fry the {topping:prepared} in a little of the {fat} for 7 minutes to go on top.]"
    - Beat in the {cheese:prepared} and the {fat}, loosen with hot water if stiff, and serve with plenty of pepper.

roast-vegetable-tray:
  title: Tray of roast {first:plural} and {second:plural}
  picture: carrot
  minutes: 40
  servings: 2
  ingredients:
    first: 400 g any carrots | any potatoes | sweet potatoes | parsnips | any squash | swede | beetroot | celeriac | turnips
    second: 300 g cauliflower | broccoli | Brussels sprouts | any bell peppers | courgettes | fennel | leeks | any onion
    oil: 3 tbsp oil
  extras:
    spice: 2 tsp cumin | paprika | @woody-herbs
    sauce: 4 tbsp hummus | @yoghurt | 2 tbsp tahini | pesto
  steps:
    - Heat the oven to 220°C (425°F). Peel the {first}, cut into 2 cm pieces and roast with half the {oil} and some salt for 12 minutes.
    - Cut the {second} a little larger, toss with the remaining oil[ and the {spice}] and add to the tray in one layer.
    - Roast for 22 minutes more, until soft inside and dark at the edges.[ Dot with the {sauce}.]

meat-free-sausage-pan:
  title: Vegetarian sausages with fried {vegetable:plural}
  picture: shallow-pan-of-food
  minutes: 25
  servings: 2
  ingredients:
    sausages: 4 pcs vegetarian sausages
    vegetable: 400 g any potatoes | sweet potatoes | any squash | any carrots
    oil: 3 tbsp oil
  extras:
    onion: 1 pcs any onion | any bell peppers
    beans: 400 g baked beans
  steps:
    - Dice the {vegetable} small. Cook in most of the {oil} in a covered frying pan over a medium heat for 12 minutes, shaking it often.
    - Uncover, push to one side and add the {sausages}[ and {onion:prepared}] with the remaining oil.
    - Fry for 10 minutes, or as long as the pack says, until browned and piping hot. Season.[ Serve with the warmed {beans}.]

grain-bowl:
  title: Warm {grain} with {vegetable:plural}[ and {beans:plural}]
  picture: bowl-with-spoon
  minutes: 30
  servings: 2
  ingredients:
    grain: 130 g quinoa | bulgur wheat | brown rice | buckwheat | farro | pearl barley | millet
    vegetable: 300 g @mushrooms | courgettes | aubergine | any bell peppers | any broccoli | cherry tomatoes
    oil: 3 tbsp olive oil
  extras:
    beans: 400 g chickpeas | any beans | tinned lentils
    greens: 80 g spinach | kale | rocket
    dressing: 2 tbsp tahini | pesto | hummus | vinaigrette
  steps:
    - Simmer the {grain} in salted water for the time on the pack, and drain.
    - While it cooks, brown the {vegetable:prepared} in most of the {oil} over a medium-high heat for 8–10 minutes.[ Heat the {beans:prepared} through in the same pan.][ Wilt in the {greens:prepared}.]
    - Fold the two together with the remaining oil and plenty of pepper.[ Thin the {dressing} with a little water and spoon it over.]
