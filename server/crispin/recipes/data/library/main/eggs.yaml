folded-omelette:
  title: "[{meat} and ]{cheese} omelette"
  picture: cooking
  minutes: 10
  servings: 1
  ingredients:
    eggs: 3 pcs eggs | 150 ml liquid egg | egg whites
    cheese: 40 g @melting-cheese | feta | goat’s cheese
    fat: 2 tsp oil | 10 g @butter
  extras:
    meat: 40 g ham | deli turkey | salami
    herbs: 1 tbsp @herbs
  steps:
    - Beat the {eggs} with salt and pepper[ and stir in the {herbs:prepared}].
    - Heat the {fat} in a small frying pan over a medium heat. Making one omelette at a time, pour in the egg and draw the edges to the middle for 1 minute.
    - Scatter over the {cheese:prepared}[ and {meat:prepared}] and cook for 1–2 minutes more, until no runny egg is left.
    - Fold in half and slide onto a plate.

frittata:
  title: "{vegetable}[ and {greens}] frittata"
  picture: shallow-pan-of-food
  minutes: 20
  servings: 2
  ingredients:
    eggs: 4 pcs eggs | 200 ml liquid egg
    vegetable: 200 g @mushrooms | courgettes | any bell peppers | leeks | asparagus | frozen vegetables
    oil: 1 tbsp oil
  extras:
    greens: 100 g spinach | chard
    milk: 50 ml @milk
    cheese: 50 g feta | goat’s cheese | any cheese
  steps:
    - Heat the grill. Fry the {vegetable:prepared} in the {oil} in an ovenproof pan over a medium-high heat for 6 minutes, until tender and dry.
    - "[Add the {greens:prepared} by the handful and stir until wilted.]"
    - Whisk the {eggs}[ with the {milk}], season well and pour into the pan. Cook over a low heat for 6 minutes.
    - "[Scatter the {cheese:prepared} over the top.]"
    - Grill for 3 minutes, until puffed and set in the middle.

spanish-tortilla:
  title: Spanish potato omelette
  picture: shallow-pan-of-food
  minutes: 35
  servings: 2
  ingredients:
    potatoes: 350 g any potatoes
    eggs: 4 pcs eggs
    oil: 5 tbsp oil
  extras:
    onion: 1 pcs any onion
  steps:
    - Peel and thinly slice the {potatoes}[ and {onion}]. Cook in the {oil} in a covered frying pan over a medium-low heat for 18 minutes, turning now and then, until soft.
    - Beat the {eggs} with plenty of salt. Lift the vegetables into the bowl and pour most of the oil out of the pan.
    - Tip the mixture back and cook over a low heat for 6 minutes, until the edges are firm.
    - Turn out onto a plate, slide back in and cook for 4 minutes more, until set in the centre.

shakshuka:
  title: Shakshuka[ with {cheese}]
  picture: shallow-pan-of-food
  minutes: 25
  servings: 2
  ingredients:
    eggs: 4 pcs eggs
    tomatoes: 400 g tinned tomatoes | passata
    onion: 1 pcs any onion
    spice: 2 tsp cumin | paprika | harissa
    oil: 1 tbsp oil
  extras:
    pepper: 1 pcs any bell peppers
    garlic: 2 cloves garlic
    cheese: 50 g feta
  steps:
    - Soften the {onion:prepared}[ and {pepper:prepared}] in the {oil} over a medium heat for 7 minutes.
    - Stir in the {spice}[ and {garlic:prepared}] for 1 minute, then add the {tomatoes}. Season and simmer for 8 minutes, until thick.
    - Make hollows in the sauce and crack in the {eggs}. Cover and cook for 6 minutes, until the whites are firm.
    - "[Scatter with the {cheese:prepared} and serve from the pan.]"

tomato-egg-stir-fry:
  title: Chinese tomato and egg with rice
  picture: cooked-rice
  minutes: 20
  servings: 2
  ingredients:
    eggs: 4 pcs eggs
    tomatoes: 350 g any tomatoes
    rice: 150 g @white-rice
    oil: 2 tbsp oil
  extras:
    sugar: 1 tsp any sugar
    onions: 2 pcs spring onions
  steps:
    - Boil the {rice} for 10–12 minutes, until tender, then drain and cover.
    - Beat the {eggs} with salt. Scramble in half the {oil} over a high heat for 1 minute and tip onto a plate.
    - Fry the {tomatoes:prepared} in the remaining oil with a pinch of salt[ and the {sugar}] for 4 minutes, until saucy.
    - Fold the egg back in[ with the {onions:prepared}], cook until set and spoon over the rice.

migas:
  title: Tex-Mex migas
  picture: cooking
  minutes: 10
  servings: 2
  ingredients:
    eggs: 4 pcs eggs | 200 ml liquid egg
    chips: 60 g tortilla chips
    oil: 1 tbsp oil
  extras:
    onion: 0.5 pcs any onion
    cheese: 50 g any cheese
    salsa: 4 tbsp any salsa | 2 tsp hot sauce
  steps:
    - Beat the {eggs} with pepper, crush in the {chips} and leave for 3 minutes to soften slightly.
    - Heat the {oil} in a frying pan over a medium heat[ and fry the {onion:prepared} for 4 minutes].
    - Pour in the egg mixture and fold for 2–3 minutes, until set.[ Stir in the {cheese:prepared} off the heat.]
    - Serve at once[, with the {salsa} on top].

egg-bhurji:
  title: Masala scrambled eggs
  picture: cooking
  minutes: 15
  servings: 2
  ingredients:
    eggs: 4 pcs eggs
    onion: 1 pcs any onion
    tomatoes: 150 g any tomatoes
    spice: 1 tsp garam masala | curry powder
    oil: 1 tbsp oil | ghee
  extras:
    chilli: 1 pcs any chillies
    coriander: 2 tbsp coriander
  steps:
    - Fry the {onion:prepared}[ and {chilli:prepared}] in the {oil} over a medium heat for 5 minutes, until golden at the edges.
    - Add the {spice} and {tomatoes:prepared} and cook for 4 minutes, until pulpy.
    - Beat the {eggs} with salt, pour in and stir briskly for 2–3 minutes, until set in small curds.
    - "[Finish with the {coriander:prepared}.]"

huevos-rancheros:
  title: Huevos rancheros
  picture: cooking
  minutes: 15
  servings: 2
  ingredients:
    eggs: 4 pcs eggs
    tortillas: 4 pcs corn tortillas | 2 pcs tortillas
    salsa: 150 g any salsa
    oil: 2 tbsp oil
  extras:
    beans: 200 g refried beans
    avocado: 1 pcs avocados
  steps:
    - Warm the {salsa} in a small pan[, and heat the {beans} in another with a splash of water].
    - Fry the {tortillas} in a little of the {oil} over a medium-high heat for 30 seconds a side and lay on plates.
    - Fry the {eggs} in the remaining oil for 3 minutes, until the whites are firm.
    - "[Spread the {beans} over the tortillas. ]Put the eggs on top and spoon the salsa around them[, with the {avocado:prepared} alongside]."

sausage-scramble:
  title: "{sausage} and egg skillet"
  picture: cooking
  minutes: 12
  servings: 2
  ingredients:
    eggs: 4 pcs eggs | 200 ml liquid egg
    sausage: 150 g smoked sausage | hot dogs | 80 g chorizo
    oil: 1 tsp oil
  extras:
    vegetable: 100 g any onion | any bell peppers
    cheese: 40 g any cheese
    bread: 2 slices @bread
  steps:
    - Fry the {sausage:prepared}[ and {vegetable:prepared}] in the {oil} over a medium-high heat for 6 minutes, until browned and piping hot.
    - Lower the heat. Beat the {eggs} with pepper, pour in and fold gently for 2–3 minutes, until set.
    - "[Scatter over the {cheese:prepared} and cover for a minute to melt.]"
    - "[Toast the {bread} and pile the eggs on top.]"

onion-omelette:
  title: Sweet {onion} omelette
  picture: cooking
  minutes: 25
  servings: 2
  ingredients:
    eggs: 4 pcs eggs | 200 ml liquid egg
    onion: 1 pcs any onion | leeks | 4 pcs shallots
    fat: 2 tbsp oil | 25 g @butter
  extras:
    vinegar: 1 tsp wine vinegar | balsamic vinegar | cider vinegar
    herbs: 1 tbsp parsley | chives
  steps:
    - Slice the {onion} finely. Cook in the {fat} with a pinch of salt over a medium-low heat for 15 minutes, until soft and golden.[ Stir in the {vinegar}.]
    - Beat the {eggs} with salt and pepper[, add the {herbs:prepared}] and pour into the pan.
    - Cover and cook for 4–5 minutes, until set on top. Serve flat, cut into wedges.

okonomiyaki:
  title: Japanese cabbage pancakes
  picture: pancakes
  minutes: 25
  servings: 2
  ingredients:
    cabbage: 250 g cabbage | Chinese leaf | Savoy cabbage | coleslaw mix
    eggs: 3 pcs eggs
    flour: 90 g @flour
    water: 80 ml water
    oil: 2 tbsp oil
  extras:
    onions: 3 pcs spring onions
    mayonnaise: 2 tbsp mayonnaise
    sauce: 2 tbsp brown sauce | barbecue sauce
  steps:
    - Whisk the {eggs}, {flour} and {water} with a good pinch of salt. Fold in the {cabbage:prepared}[ and {onions:prepared}].
    - Heat the {oil} over a medium heat and pat the mixture into rounds 2 cm thick.
    - Cover and cook for 6 minutes a side, until browned and set in the middle.
    - "[Brush with the {sauce}. ][Zigzag the {mayonnaise} over the top.]"

crustless-quiche:
  title: Crustless {vegetable} quiche
  picture: pie
  minutes: 40
  servings: 2
  ingredients:
    eggs: 4 pcs eggs
    vegetable: 150 g any broccoli | asparagus | leeks | frozen vegetables | cauliflower
    dairy: 150 ml any milk | any cream | evaporated milk | 150 g cottage cheese
    cheese: 70 g any cheese
    oil: 1 tsp oil
  extras:
    ham: 60 g ham
  steps:
    - Heat the oven to 180°C (350°F) and grease a shallow dish with the {oil}.
    - Boil the {vegetable:prepared} for 3 minutes, drain very well and spread in the dish[ with the {ham:prepared}].
    - Beat the {eggs} with the {dairy}, season and pour over. Top with the {cheese:prepared}.
    - Bake for 25–30 minutes, until a knife in the centre comes out clean.

egg-and-chips:
  title: "[{ham}, ]egg and chips"
  picture: french-fries
  minutes: 25
  servings: 2
  ingredients:
    chips: 350 g oven chips
    eggs: 4 pcs eggs
    oil: 1 tbsp oil
  extras:
    ham: 4 slices ham
    beans: 400 g baked beans
  steps:
    - Bake the {chips} in a single layer at 220°C (425°F) for about 20 minutes, turning once, until crisp.
    - "[Warm the {beans} gently in a saucepan.]"
    - Fry the {eggs} in the {oil} over a medium heat for 3 minutes, spooning the hot oil over them until the whites are firm.
    - Salt the chips and serve with the eggs on top[ and the {ham} beside them].

menemen:
  title: Turkish eggs with tomatoes and peppers
  picture: shallow-pan-of-food
  minutes: 20
  servings: 2
  ingredients:
    eggs: 4 pcs eggs
    tomatoes: 300 g any tomatoes | tinned tomatoes
    pepper: 1 pcs green peppers | any bell peppers
    oil: 2 tbsp olive oil
  extras:
    yoghurt: 100 g @yoghurt | 50 g feta
    parsley: 1 tbsp parsley
    bread: 2 slices @bread | 2 pcs pitta bread | flatbreads
  steps:
    - Dice the {pepper} and soften in the {oil} over a medium heat for 6 minutes. Add the {tomatoes:prepared} and salt, and cook for 8 minutes, until jammy.
    - Crack in the {eggs} and drag a spoon through them now and then for 3–4 minutes, until they set in streaks.[ Scatter with the {parsley:prepared}.]
    - Eat from the pan[ with the {bread}].[ Serve the {yoghurt} on the side.]
