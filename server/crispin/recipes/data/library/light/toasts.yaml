scrambled-eggs:
  title: Soft scrambled eggs[ on toasted {bread}]
  picture: cooking
  minutes: 8
  servings: 1
  ingredients:
    eggs: 3 pcs eggs
    dairy: 2 tbsp any milk | any cream | cream cheese | cottage cheese | 15 g @butter
    oil: 1 tsp oil
  extras:
    bread: 2 slices @bread
    chives: 1 tbsp chives
  steps:
    - Beat the {eggs} with a pinch of salt.[ Toast the {bread}.]
    - Warm the {oil} in a non-stick pan over a low heat. Add the eggs and stir slowly for 2 minutes.
    - Stir in the {dairy} and cook for 1–2 minutes more, until softly set. Add pepper[ and the {chives:prepared}] and serve at once[ on the toasted {bread}].

beans-on-toast:
  title: Beans on toast[ with {cheese}]
  picture: beans
  minutes: 8
  servings: 2
  ingredients:
    beans: 400 g baked beans
    bread: 4 slices @bread
  extras:
    sauce: 1 tsp Worcestershire sauce | hot sauce | curry powder
    butter: 15 g @butter
    cheese: 40 g any cheese
  steps:
    - Simmer the {beans}[ with the {sauce}] over a medium-low heat for 5 minutes, so that the sauce thickens.
    - Toast the {bread} well[ and spread with the {butter}].
    - Spoon over the beans and finish with pepper[ and the {cheese:prepared}].

avocado-toast:
  title: Avocado toast[ with poached {eggs:plural}]
  picture: avocado
  minutes: 10
  servings: 1
  ingredients:
    avocado: 1 pcs avocados
    bread: 2 slices sourdough | @bread
    oil: 1 tsp olive oil
  extras:
    citrus: 0.5 pcs limes | 0.25 pcs lemons
    eggs: 2 pcs eggs
    chilli: 0.25 tsp chilli flakes
  steps:
    - Crush the {avocado} with salt and pepper[ and the juice of the {citrus}].
    - Toast the {bread}, heap the avocado on top and drizzle with the {oil}.[ Sprinkle with the {chilli}.]
    - "[Poach the {eggs} in barely simmering water for 3–4 minutes, until the whites are firm, and set on top.]"

bruschetta:
  title: Tomato[ and {basil}] bruschetta
  picture: baguette-bread
  minutes: 15
  servings: 2
  ingredients:
    tomatoes: 300 g any tomatoes
    bread: 6 slices ciabatta | baguette | 4 slices @bread
    oil: 2 tbsp olive oil
  extras:
    garlic: 1 cloves garlic
    basil: 5 g basil
  steps:
    - Dice the {tomatoes}, toss with half the {oil} and a good pinch of salt, and leave for 10 minutes.[ Tear in the {basil}.]
    - Brush the {bread} with the remaining oil and griddle over a high heat for 1–2 minutes a side.[ Rub with the cut {garlic}.]
    - Spoon on the tomatoes and their juice just before eating.

mushrooms-on-toast:
  title: "[{garlic} ]{mushrooms:plural} on toast"
  picture: brown-mushroom
  minutes: 12
  servings: 1
  ingredients:
    mushrooms: 180 g @mushrooms
    bread: 2 slices @bread
    fat: 1 tbsp oil | 15 g @butter
  extras:
    garlic: 1 cloves garlic
    cream: 2 tbsp crème fraîche | cream cheese | sour cream
    herbs: 1 tbsp parsley | chives | tarragon
  steps:
    - Fry the {mushrooms:prepared} in the {fat} over a medium-high heat for 7 minutes, until golden. Season only now, so that they brown.
    - "[Add the {garlic:prepared} and cook for 1 minute. ][Stir in the {cream} and a splash of water.]"
    - Toast the {bread} and tip the mushrooms over.[ Scatter with the {herbs:prepared}.]

welsh-rarebit:
  title: Welsh rarebit
  picture: cheese-wedge
  minutes: 15
  servings: 2
  ingredients:
    cheese: 140 g cheddar | Red Leicester | cheese | grated cheese
    bread: 4 slices @bread
    liquid: 60 ml beer | any milk
    mustard: 2 tsp any mustard | Worcestershire sauce
  extras:
    egg: 1 pcs eggs
  steps:
    - Heat the grill and toast the {bread} on both sides.
    - Warm the {liquid} over a low heat and stir in the {cheese:prepared} and {mustard} until just melted. Cool for 3 minutes to thicken.[ Beat in the yolk of the {egg}.]
    - Spread to the edges of the toast and grill for 2–3 minutes, until blistered.

sardines-on-toast:
  title: Grilled sardines on toast
  picture: fish
  minutes: 8
  servings: 1
  ingredients:
    sardines: 120 g sardines
    bread: 2 slices @bread
  extras:
    tomato: 1 pcs tomatoes
    mustard: 1 tsp any mustard | harissa
    lemon: 0.25 pcs lemons
  steps:
    - Heat the grill and lightly toast the {bread}.[ Spread with the {mustard}.][ Cover with the sliced {tomato}.]
    - Split the {sardines}, lay them on top and spoon over a little of the juice from the tin.
    - Grill for 2–3 minutes, until sizzling. Add plenty of pepper[ and a squeeze of the {lemon}].

molletes:
  title: Mexican bean and {cheese} toasts
  picture: baguette-bread
  minutes: 12
  servings: 2
  ingredients:
    beans: 250 g refried beans
    bread: 2 pcs bread rolls | 0.5 pcs baguette | 4 slices @bread
    cheese: 80 g @melting-cheese
  extras:
    salsa: 100 g any salsa | any tomatoes
  steps:
    - Heat the grill. Warm the {beans} with a splash of water until spreadable.
    - Lay the {bread:prepared} on a tray and toast lightly. Spread with the beans and cover with the {cheese:prepared}.
    - Grill for 3 minutes, until melted.[ Top with the {salsa:prepared}.]

baked-camembert:
  title: Baked {cheese} with toast dippers
  picture: fondue
  minutes: 20
  servings: 2
  ingredients:
    cheese: 250 g camembert | brie
    bread: 0.5 pcs baguette | ciabatta | 4 slices @bread
    oil: 1 tbsp olive oil
  extras:
    herbs: 1 tsp rosemary | thyme
    sweet: 1 tbsp honey | chutney | cranberry sauce
  steps:
    - Heat the oven to 190°C (375°F). Put the unwrapped {cheese} in a snug dish and score the top.[ Push in the {herbs}.]
    - Cut the {bread} into fingers, toss with the {oil} and spread on a tray.
    - Bake both for 12–15 minutes, until the cheese is liquid in the middle.[ Spoon over the {sweet}.]

soup-with-cheese-toasts:
  title: Soup with {cheese} croûtes
  picture: bowl-with-spoon
  minutes: 10
  servings: 1
  ingredients:
    soup: 400 g tinned soup | soup
    bread: 2 slices @bread | 4 slices baguette
    cheese: 40 g @melting-cheese
  steps:
    - Heat the {soup} until piping hot, diluting it first if it is condensed.
    - Toast the {bread} on one side under the grill. Turn, cover with the {cheese:prepared} and grill for 2 minutes.
    - Cut into squares and float on the soup.

corn-fritters:
  title: "{vegetable} fritters"
  picture: pancakes
  minutes: 20
  servings: 2
  ingredients:
    vegetable: 250 g @sweetcorn | @peas
    eggs: 2 pcs eggs
    flour: 60 g self-raising flour | @flour | pancake mix
    oil: 3 tbsp oil
  extras:
    onions: 2 pcs spring onions
    cheese: 50 g feta | cheddar | grated cheese
    dip: 3 tbsp sweet chilli sauce | sour cream | any salsa
  steps:
    - Beat the {eggs} and {flour} to a thick batter and season well. Stir in the {vegetable:prepared}[ and {onions:prepared}].[ Fold in the {cheese:prepared}.]
    - Heat the {oil} over a medium heat and drop in heaped spoonfuls, flattening each slightly.
    - Fry for 3 minutes a side, until golden and set in the middle.[ Serve with the {dip}.]

crisp-omelette:
  title: Potato crisp omelette
  picture: cooking
  minutes: 12
  servings: 1
  ingredients:
    eggs: 3 pcs eggs
    crisps: 50 g crisps
    oil: 1 tbsp olive oil
  extras:
    filling: 30 g roasted peppers | prosciutto | ham
  steps:
    - Beat the {eggs} until frothy. Fold in the {crisps}[ and {filling:prepared}] and leave for 5 minutes to soften. They need no salt.
    - Heat the {oil} in a small pan over a medium heat, pour in the mixture and cook for 3 minutes.
    - Flip with the help of a plate and cook for 2 minutes more, until set.
