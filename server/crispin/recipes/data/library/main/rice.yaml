egg-fried-rice:
  title: Egg fried rice[ with {vegetable:plural}]
  picture: cooked-rice
  minutes: 25
  servings: 2
  ingredients:
    rice: 150 g @white-rice
    eggs: 3 pcs eggs
    onion: 3 pcs spring onions | 1 pcs any onion
    oil: 2 tbsp oil
  extras:
    vegetable: 120 g @peas | frozen vegetables | @sweetcorn
    soy: 1 tbsp soy sauce
  steps:
    - Boil the {rice} for 10 minutes, until just tender. Drain and spread on a tray for 5 minutes to steam dry.
    - Stir-fry the {onion:prepared}[ and {vegetable:prepared}] in the {oil} over a high heat for 3 minutes.
    - Push to one side, crack in the {eggs} and scramble until set.
    - Add the rice and toss for 3 minutes, until piping hot. Season with[ the {soy},] salt and pepper.

leftover-fried-rice:
  title: Next-day fried rice with {meat:plural}
  picture: cooked-rice
  minutes: 10
  servings: 2
  ingredients:
    rice: 350 g cooked rice
    meat: 120 g ham | cooked chicken | smoked sausage | tinned meat | tofu
    soy: 2 tbsp soy sauce | oyster sauce
    oil: 2 tbsp oil
  extras:
    vegetable: 150 g frozen vegetables | @peas | any bell peppers
  steps:
    - Use only {rice} that was chilled soon after cooking, within the last day, and has not been reheated. Break up any lumps.
    - Brown the {meat:prepared} in the {oil} over a high heat for 3 minutes.[ Add the {vegetable:prepared} and fry for 3 minutes more.]
    - Add the rice and stir-fry for 4 minutes, until piping hot all through. Toss with the {soy}.

kimchi-fried-rice:
  title: Kimchi fried rice
  picture: cooked-rice
  minutes: 25
  servings: 2
  ingredients:
    rice: 150 g @white-rice
    kimchi: 150 g kimchi
    oil: 2 tbsp oil
  extras:
    paste: 1 tbsp gochujang
    eggs: 2 pcs eggs
    sesame: 1 tsp sesame oil | sesame seeds
  steps:
    - Boil the {rice} for 10 minutes, drain and leave uncovered for 5 minutes.
    - Chop the {kimchi}, keeping its juice. Fry in the {oil} over a medium-high heat for 4 minutes, until the edges darken.
    - Add the rice[, the {paste}] and the juice. Stir well, then press flat and leave for 2 minutes to crisp underneath.[ Sprinkle with the {sesame}.]
    - "[Fry the {eggs} until the whites are firm and serve on top.]"

mushroom-risotto:
  title: "{vegetable} risotto"
  picture: shallow-pan-of-food
  minutes: 35
  servings: 2
  ingredients:
    rice: 160 g risotto rice
    vegetable: 250 g @mushrooms | asparagus | courgettes | leeks
    stock: 750 ml @stock
    cheese: 40 g @finishing-cheese
    fat: 2 tbsp oil | 30 g butter
  extras:
    onion: 1 pcs any onion | 2 pcs shallots
    wine: 80 ml white wine
  steps:
    - Fry the {vegetable:prepared} in half the {fat} over a medium-high heat for 6 minutes and set aside. Heat the {stock}.
    - Add the remaining {fat} to the pan[ and soften the {onion:prepared} for 5 minutes]. Stir in the {rice} for 1 minute.[ Add the {wine} and let it bubble away.]
    - Add the stock a ladleful at a time, stirring, for about 18 minutes, until the rice is creamy and just tender.
    - Stir in the {vegetable} and {cheese:prepared}, cover and rest for 2 minutes.

onion-pilaf:
  title: Caramelised {onion} pilaf[ with {nuts:plural}]
  picture: cooked-rice
  minutes: 30
  servings: 2
  ingredients:
    rice: 150 g basmati rice | @white-rice
    onion: 1 pcs any onion | 4 pcs shallots
    liquid: 300 ml water | @stock
    fat: 2 tbsp oil | 30 g @butter
  extras:
    spice: 1 tsp cumin | garam masala
    fruit: 40 g raisins | dried apricots
    nuts: 30 g almonds | cashews | pistachios | nuts
  steps:
    - Slice the {onion} and fry in the {fat} over a medium heat for 12 minutes, until deep gold. Set half aside.
    - Rinse the {rice} and stir into the pan[ with the {spice}]. Add the {liquid}[, the {fruit:prepared}] and a good pinch of salt.
    - Cover and cook over the lowest heat for 11 minutes, then rest for 5 minutes without lifting the lid.
    - Fluff with a fork and top with the reserved {onion}[ and the {nuts:prepared}].

chicken-and-rice:
  title: One-pot {chicken} and rice
  picture: pot-of-food
  minutes: 35
  servings: 2
  ingredients:
    chicken: 300 g chicken thighs | @chicken
    rice: 150 g @white-rice
    onion: 1 pcs any onion | leeks
    liquid: 330 ml water | @stock
    oil: 1 tbsp oil
  extras:
    spice: 2 tsp paprika | Cajun seasoning | curry powder
    peas: 100 g @peas | frozen vegetables
  steps:
    - Cut the {chicken} into large boneless chunks and season well. Brown in the {oil} over a medium-high heat for 5 minutes.
    - Add the {onion:prepared} and cook for 4 minutes, then stir in the {rice}[ and {spice}].
    - Pour in the {liquid}, scraping up the browned bits.[ Add the {peas:prepared}.] Bring to the boil, cover and cook over a low heat for 15 minutes.
    - Check that the rice is tender and the meat has no pink inside, then rest, covered, for 5 minutes.

jambalaya:
  title: "{sausage}[ and {prawns}] jambalaya"
  picture: shallow-pan-of-food
  minutes: 35
  servings: 2
  ingredients:
    sausage: 180 g smoked sausage | 120 g chorizo
    rice: 150 g @white-rice
    tomatoes: 200 g tinned tomatoes | any tomatoes
    pepper: 1 pcs any bell peppers
    spice: 2 tsp Cajun seasoning | paprika
    water: 300 ml water
  extras:
    celery: 80 g celery | any onion
    prawns: 120 g any prawns
  steps:
    - Fry the {sausage:prepared} over a medium heat for 4 minutes, until the fat runs. Add the {pepper:prepared}[ and {celery:prepared}] and cook for 5 minutes.
    - Stir in the {spice}, {rice}, {tomatoes:prepared} and {water}. Cover and simmer gently for 18 minutes, until the rice is tender and the sausage piping hot.
    - "[Bury the peeled {prawns} in the rice and cover for 5 minutes more, until opaque.]"

rice-and-beans:
  title: Costa Rican rice and {beans:plural}
  picture: curry-rice
  minutes: 25
  servings: 2
  ingredients:
    beans: 400 g black beans | kidney beans | pinto beans | beans
    rice: 130 g @white-rice
    onion: 1 pcs any onion
    oil: 2 tbsp oil
  extras:
    pepper: 1 pcs any bell peppers
    sauce: 1 tbsp Worcestershire sauce | hot sauce
    coriander: 3 tbsp coriander
  steps:
    - Boil the {rice} for 10 minutes and drain well.
    - Soften the {onion:prepared}[ and {pepper:prepared}] in the {oil} over a medium heat for 7 minutes.
    - Add the {beans} with a little liquid from the tin[ and the {sauce}], and bubble for 3 minutes.
    - Fold in the rice and fry for 3 minutes, until it has taken on the colour of the beans. Season well.[ Stir in the {coriander:prepared}.]

mujaddara:
  title: Lentils and rice with crisp onions
  picture: curry-rice
  minutes: 45
  servings: 2
  ingredients:
    lentils: 120 g lentils
    rice: 100 g @white-rice
    onions: 2 pcs any onion
    water: 280 ml water
    oil: 4 tbsp oil
  extras:
    cumin: 1 tsp cumin | allspice
    yoghurt: 100 g @yoghurt
  steps:
    - Boil the dried green or brown {lentils} for 15 minutes, until nearly tender, and drain.
    - Meanwhile, slice the {onions} and fry in the {oil} over a medium heat for 20 minutes, until dark brown. Lift out half.
    - Add the lentils, {rice}[, {cumin}] and {water} to the pan with salt. Cover and cook over a low heat for 15 minutes, then rest for 5.
    - Pile the reserved onion on top[ and serve with plain {yoghurt}].

kedgeree:
  title: "{fish} kedgeree"
  picture: curry-rice
  minutes: 30
  servings: 2
  ingredients:
    fish: 160 g smoked mackerel | smoked salmon | tinned salmon | sardines
    rice: 150 g basmati rice | @white-rice
    eggs: 2 pcs eggs
    spice: 1 tbsp curry powder
    water: 300 ml water
    fat: 1 tbsp oil | 20 g @butter
  extras:
    onion: 1 pcs any onion
    parsley: 2 tbsp parsley | coriander
  steps:
    - Heat the {fat} in a saucepan[ and soften the {onion:prepared} for 5 minutes]. Stir in the {spice} and {rice}.
    - Add the {water}, cover and cook over a low heat for 12 minutes.
    - Meanwhile, boil the {eggs} for 8 minutes, then peel and quarter.
    - Flake the {fish} into the rice and cover for 3 minutes, until steaming. Top with the eggs[ and {parsley:prepared}].

dirty-rice:
  title: Louisiana rice with {mince}
  picture: shallow-pan-of-food
  minutes: 30
  servings: 2
  ingredients:
    mince: 250 g @mince
    rice: 160 g rice mix
    oil: 1 tsp oil
  extras:
    pepper: 1 pcs any bell peppers | any onion
    celery: 60 g celery
    spice: 1 tsp Cajun seasoning | taco seasoning | paprika
  steps:
    - Cook the {rice} as the pack directs.
    - Meanwhile, press the {mince} into a hot pan with the {oil} and leave for 4 minutes to form a crust. Break up and fry for 4 minutes more, until no pink remains.
    - "[Add the {pepper:prepared} and fry for 5 minutes. ][Stir in the {celery:prepared} for 2 minutes. ][Sprinkle in the {spice}.]"
    - Add a splash of water, scrape the pan clean and fold in the rice.

oyakodon:
  title: Japanese chicken and egg bowl
  picture: steaming-bowl
  minutes: 25
  servings: 2
  ingredients:
    chicken: 250 g chicken thighs | chicken breasts | chicken
    rice: 150 g @white-rice
    eggs: 3 pcs eggs
    onion: 1 pcs onions
    soy: 2 tbsp soy sauce
    sweetener: 2 tbsp mirin | 1 tbsp any sugar
    water: 150 ml water
  steps:
    - Boil the {rice} for 10–12 minutes, drain and keep covered.
    - Slice the {onion} and simmer in a frying pan with the {water}, {soy} and {sweetener} for 4 minutes.
    - Add the {chicken} in small boneless pieces and simmer for 7 minutes, until no pink remains inside.
    - Pour over the lightly beaten {eggs}, cover and cook for 2 minutes, until set. Slide onto the rice with the broth.

tuna-rice-bowl:
  title: "{fish} mayo rice bowl"
  picture: bento-box
  minutes: 15
  servings: 1
  ingredients:
    fish: 145 g tinned tuna | tinned salmon
    rice: 75 g @white-rice
    mayonnaise: 2 tbsp mayonnaise
  extras:
    soy: 1 tsp soy sauce
    vegetable: 80 g cucumber | avocados | radishes
    topping: 1 tsp sesame seeds | 2 g seaweed
  steps:
    - Boil the {rice} for 10–12 minutes, until tender, and drain.
    - Mash the {fish:prepared} with the {mayonnaise}[, the {soy}] and some pepper.
    - Spoon onto the warm rice[ and arrange the {vegetable:prepared} around it].[ Scatter with the {topping:prepared}.]

stuffed-peppers:
  title: Peppers stuffed with rice and {cheese}
  picture: bell-pepper
  minutes: 40
  servings: 2
  ingredients:
    peppers: 2 pcs any bell peppers
    rice: 100 g @white-rice
    sauce: 150 g pasta sauce | any salsa | tinned tomatoes | 3 tbsp pesto
    cheese: 80 g feta | @melting-cheese
    oil: 1 tbsp oil
  extras:
    olives: 30 g olives | sun-dried tomatoes
  steps:
    - Heat the oven to 200°C (400°F). Halve and deseed the {peppers}, rub with the {oil} and roast for 18 minutes.
    - Boil the {rice} for 10 minutes. Drain and mix with the {sauce}[, the {olives:prepared}] and half the {cheese:prepared}.
    - Fill the peppers, top with the rest of the cheese and bake for 15 minutes, until browned.

jollof-rice:
  title: Jollof-style tomato rice[ with fried {plantain}]
  picture: curry-rice
  minutes: 45
  servings: 2
  ingredients:
    rice: 160 g @white-rice
    tomatoes: 300 g any tomatoes | tinned tomatoes
    pepper: 1 pcs red peppers | bell peppers
    onion: 1 pcs any onion
    liquid: 220 ml water | @stock
    oil: 3 tbsp oil
  extras:
    chilli: 0.5 pcs any chillies
    spice: 1 tsp curry powder | dried thyme
    plantain: 1 pcs plantains
  steps:
    - Blend the {tomatoes}, the deseeded {pepper}[, the {chilli}] and the {onion} to a purée.
    - Fry the purée in the {oil}[ with the {spice}] over a medium heat for 12 minutes, until thick and dark. It spits, so half cover the pan.
    - Stir in the rinsed {rice}, the {liquid} and salt. Cover tightly and cook over the lowest heat for 25 minutes, until tender.
    - "[Peel and slice the {plantain}, and fry in a film of oil for 3 minutes a side to go on top.]"

prawn-fried-rice:
  title: "{protein} and {vegetable} fried rice"
  picture: cooked-rice
  minutes: 25
  servings: 2
  ingredients:
    protein: 180 g any prawns | 250 g tofu
    rice: 150 g @white-rice
    vegetable: 180 g @peas | frozen vegetables | any bell peppers | @sweetcorn | any carrots | bean sprouts
    aromatic: 2 cloves garlic | 15 g ginger | 3 pcs spring onions | 1 pcs any onion
    oil: 2 tbsp oil
  extras:
    sauce: 1.5 tbsp soy sauce | fish sauce | oyster sauce
  steps:
    - Boil the {rice} for 10 minutes, rinse under the cold tap and shake dry.
    - Stir-fry the {protein:prepared} in half the {oil} over a high heat for 4–5 minutes, until opaque and lightly browned. Set aside.
    - Fry the {aromatic:prepared} and {vegetable:prepared} in the remaining oil for 3 minutes.
    - Add the rice and the {protein}, and toss for 4 minutes, until steaming hot. Season with[ the {sauce},] salt and pepper.
