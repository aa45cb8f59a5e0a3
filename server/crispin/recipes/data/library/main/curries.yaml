chicken-curry:
  title: Home-style {chicken} curry
  picture: curry-rice
  minutes: 35
  servings: 2
  ingredients:
    chicken: 300 g @chicken
    onion: 1 pcs any onion
    tomatoes: 300 g tinned tomatoes | any tomatoes | passata
    spice: 1.5 tbsp curry powder | curry paste | garam masala
    oil: 2 tbsp oil | ghee
  extras:
    garlic: 3 cloves garlic
    cream: 3 tbsp @cream | Greek yoghurt
    rice: 150 g @rice
  steps:
    - Fry the {onion:prepared} in the {oil} over a medium heat for 10 minutes, until brown. Stir in the {spice}[ and {garlic:prepared}] for 1 minute.
    - Add the {tomatoes:prepared} and salt, and cook for 5 minutes.
    - Add the {chicken} in bite-sized pieces with a splash of water. Cover and simmer for 15 minutes, until no pink remains inside.[ Stir in the {cream} off the heat.]
    - "[While it simmers, boil the {rice} for the time on the pack.]"

chana-masala:
  title: Chickpea[ and {greens}] curry
  picture: curry-rice
  minutes: 25
  servings: 2
  ingredients:
    chickpeas: 400 g chickpeas
    tomatoes: 400 g tinned tomatoes | any tomatoes
    onion: 1 pcs any onion
    spice: 1 tbsp garam masala | curry powder | curry paste
    oil: 2 tbsp oil
  extras:
    ginger: 15 g ginger
    greens: 100 g spinach | frozen spinach
    lemon: 0.5 pcs lemons
  steps:
    - Brown the {onion:prepared} in the {oil} over a medium-high heat for 7 minutes. Add the {spice}[ and {ginger:prepared}] and stir until fragrant.
    - Tip in the {tomatoes:prepared} and the {chickpeas} with half their liquid. Simmer for 12 minutes, crushing a few to thicken the sauce.
    - "[Stir in the {greens} and cook until soft and hot. ]Season with salt[ and the juice of the {lemon}]."

tarka-dal:
  title: Red lentil dal
  picture: pot-of-food
  minutes: 30
  servings: 2
  ingredients:
    lentils: 160 g red lentils
    onion: 1 pcs any onion | 3 pcs shallots
    spice: 2 tsp cumin | curry powder | garam masala
    water: 650 ml water
    fat: 3 tbsp oil | ghee
  extras:
    turmeric: 0.5 tsp turmeric
    garlic: 3 cloves garlic
    bread: 2 pcs naan | flatbreads
  steps:
    - Rinse the {lentils} and simmer in the {water}[ with the {turmeric}] for 22 minutes, skimming off the froth, until collapsed. Add salt.
    - Meanwhile, slice the {onion} and fry in the {fat} over a medium heat for 12 minutes, until brown. Add the {spice}[ and {garlic:prepared}] for the last minute.
    - Beat the dal smooth and pour the sizzling mixture over it.[ Scoop up with the warmed {bread}.]

thai-curry:
  title: Coconut {protein} curry[ with {vegetable:plural}]
  picture: curry-rice
  minutes: 25
  servings: 2
  ingredients:
    protein: 300 g @chicken | pork loin
    coconut: 400 ml coconut milk
    paste: 2 tbsp curry paste
  extras:
    vegetable: 150 g green beans | any bell peppers | mangetout | baby corn | courgettes | bamboo shoots
    sauce: 2 tsp fish sauce
    rice: 150 g jasmine rice | @white-rice
  steps:
    - Boil a few spoonfuls of the {coconut} with the {paste} for 2 minutes, until the oil separates.
    - Add the thinly sliced {protein} and turn to coat, then pour in the rest of the tin.
    - "[Add the {vegetable:prepared}. ]Simmer gently for 10 minutes, until the meat has no pink inside.[ Season with the {sauce}.]"
    - "[Meanwhile, boil the {rice} for 10–12 minutes to serve with it.]"

aloo-gobi:
  title: Spiced potatoes and {vegetable:plural}
  picture: shallow-pan-of-food
  minutes: 30
  servings: 2
  ingredients:
    potatoes: 350 g any potatoes
    vegetable: 300 g cauliflower | green beans | cabbage | okra
    spice: 1 tbsp curry powder | garam masala
    oil: 3 tbsp oil
  extras:
    ginger: 10 g ginger
    tomatoes: 120 g any tomatoes
    coriander: 2 tbsp coriander
  steps:
    - Cut the {potatoes} into 2 cm cubes and fry in the {oil} over a medium heat for 7 minutes.
    - Add the {vegetable:prepared} and fry for 4 minutes, then stir in the {spice}[, the {ginger:prepared}][, the {tomatoes:prepared}] and salt.
    - Add a splash of water, cover and cook over a low heat for 12 minutes, until tender and dry.[ Scatter with the {coriander:prepared}.]

saag-paneer:
  title: Spinach curry with {paneer}
  picture: curry-rice
  minutes: 25
  servings: 2
  ingredients:
    spinach: 300 g spinach | frozen spinach
    paneer: 200 g paneer | tofu | halloumi
    onion: 1 pcs any onion
    spice: 2 tsp garam masala | curry powder
    oil: 2 tbsp oil | ghee
  extras:
    garlic: 3 cloves garlic
    cream: 3 tbsp @cream
  steps:
    - Cube the {paneer}, pat dry and fry in the {oil} over a medium-high heat for 5 minutes, until golden. Lift out.
    - Soften the {onion:prepared} in the same pan for 7 minutes, then add the {spice}[ and {garlic:prepared}].
    - Add the {spinach} and a splash of water. Cover and cook for 6 minutes, then mash or blend roughly.
    - Return the {paneer}[, stir in the {cream}] and heat through. Taste for salt.

egg-curry:
  title: Boiled egg curry
  picture: curry-rice
  minutes: 25
  servings: 2
  ingredients:
    eggs: 4 pcs eggs
    onion: 1 pcs any onion
    sauce: 250 ml coconut milk | passata | 250 g tinned tomatoes
    spice: 1 tbsp curry powder | curry paste
    oil: 2 tbsp oil
  extras:
    peas: 80 g @peas
    rice: 150 g @white-rice
  steps:
    - Boil the {eggs} for 8 minutes, cool under the tap and peel.[ Boil the {rice} for 10–12 minutes.]
    - Dry the eggs, prick them and roll in the hot {oil} for 2 minutes, until blistered. Lift out.
    - Fry the {onion:prepared} in the same pan for 7 minutes. Add the {spice}, then the {sauce}, and simmer for 6 minutes.
    - Halve the eggs and warm in the sauce[ with the {peas:prepared}] for 3 minutes. Add salt to taste.

sweet-potato-curry:
  title: "{vegetable} and coconut curry"
  picture: pot-of-food
  minutes: 30
  servings: 2
  ingredients:
    vegetable: 450 g sweet potatoes | any squash | pumpkin
    coconut: 400 ml coconut milk
    spice: 2 tbsp curry paste | 1 tbsp curry powder
    oil: 1 tbsp oil
  extras:
    peanut: 1 tbsp peanut butter
    greens: 80 g spinach | kale
    lime: 0.5 pcs limes
  steps:
    - Peel the {vegetable} and cut into 2 cm chunks. Fry in the {oil} with the {spice} over a medium heat for 2 minutes.
    - Add the {coconut}[ and {peanut}], cover and simmer for 18 minutes, until a knife slides in easily.
    - "[Stir in the {greens:prepared} for 3 minutes. ]Season with salt[ and the juice of the {lime}]."

keema:
  title: "{mince} keema with peas"
  picture: curry-rice
  minutes: 30
  servings: 2
  ingredients:
    mince: 300 g lamb mince | @mince
    peas: 150 g @peas
    onion: 1 pcs any onion
    spice: 1.5 tbsp garam masala | curry powder | curry paste
    water: 150 ml water
    oil: 1 tbsp oil
  extras:
    puree: 1 tbsp tomato purée
    bread: 2 pcs naan | @flatbread
  steps:
    - Fry the {onion:prepared} in the {oil} over a medium-high heat for 6 minutes. Add the {mince} and fry for 6 more, until no pink remains.
    - Stir in the {spice}[ and {puree}], then the {water} and salt. Simmer for 10 minutes.
    - Add the {peas:prepared} and cook for 4 minutes, until nearly dry.[ Serve with the warmed {bread}.]

fish-curry:
  title: South Indian {fish} curry
  picture: curry-rice
  minutes: 25
  servings: 2
  ingredients:
    fish: 280 g any white fish | salmon | fish
    coconut: 300 ml coconut milk
    onion: 1 pcs any onion | 3 pcs shallots
    spice: 2 tsp curry powder | 1 tsp turmeric
    oil: 1 tbsp oil | coconut oil
  extras:
    chilli: 1 pcs any chillies
    tomatoes: 150 g any tomatoes
    sour: 1 tsp tamarind paste
  steps:
    - Soften the {onion:prepared}[ and {chilli:prepared}] in the {oil} over a medium heat for 6 minutes without browning. Stir in the {spice}.
    - Add the {coconut}[, {tomatoes:prepared}][, {sour}] and salt, and simmer for 6 minutes.
    - Slip in the {fish} in large boneless chunks. Poach for 5–6 minutes without stirring, until opaque and flaking.

jar-curry:
  title: Roast {vegetable} curry
  picture: curry-rice
  minutes: 30
  servings: 2
  ingredients:
    vegetable: 450 g cauliflower | aubergine | @mushrooms | courgettes | any bell peppers
    sauce: 350 g curry sauce
    rice: 150 g @rice
    oil: 2 tbsp oil
  extras:
    nuts: 30 g cashews | almonds
  steps:
    - Heat the oven to 220°C (425°F). Toss the {vegetable:prepared} with the {oil} and salt and roast for 20 minutes, until charred at the edges.
    - Boil the {rice} for the time on the pack.
    - Bring the {sauce} to a simmer, fold in the roasted vegetables and cook for 3 minutes. Serve on the rice[, topped with the {nuts:prepared}].

paneer-masala:
  title: "{protein} and tomato masala[ with {vegetable:plural}]"
  picture: curry-rice
  minutes: 25
  servings: 2
  ingredients:
    protein: 225 g paneer | tofu
    tomatoes: 300 g any tomatoes | tinned tomatoes | passata
    onion: 1 pcs any onion
    spice: 2 tsp garam masala | curry powder | cumin | 1 tbsp curry paste
    fat: 2 tbsp oil | ghee
  extras:
    ginger: 10 g ginger | 2 cloves garlic
    vegetable: 120 g @peas | any bell peppers
    coriander: 2 tbsp coriander
  steps:
    - Cook the {onion:prepared} in the {fat} over a medium heat for 8 minutes, until golden, then stir in the {spice}[ and {ginger:prepared}].
    - Add the {tomatoes:prepared} and salt. Cook down for 8 minutes, until the fat shows at the edges.
    - Loosen with a splash of water, add the {protein} in cubes[ and the {vegetable:prepared}], and simmer gently for 5 minutes.[ Finish with the {coriander:prepared}.]

dry-sabzi:
  title: Dry-fried {vegetable:plural} with onion and {spice}
  picture: shallow-pan-of-food
  minutes: 20
  servings: 2
  ingredients:
    vegetable: 350 g okra | cabbage | green beans | aubergine | cauliflower | courgettes
    onion: 1 pcs any onion
    spice: 1.5 tsp cumin | garam masala | curry powder | mustard seeds
    oil: 3 tbsp oil
  extras:
    turmeric: 0.5 tsp turmeric
    chilli: 1 pcs any chillies
    bread: 2 pcs flatbreads | naan
  steps:
    - Dry the {vegetable} thoroughly and cut into 1 cm pieces. Slice the {onion}.
    - Sizzle the {spice}[ and {chilli:prepared}] in the {oil} for 20 seconds, then add the vegetables[ and {turmeric}].
    - Fry uncovered over a medium heat for 12–15 minutes, stirring now and then, until tender and browned. Salt only at the end.[ Eat with the warmed {bread}.]
