tomato-soup:
  title: Tomato[ and {basil}] soup
  picture: bowl-with-spoon
  minutes: 30
  servings: 2
  ingredients:
    tomatoes: 600 g any tomatoes | 400 g tinned tomatoes
    onion: 1 pcs any onion
    liquid: 300 ml water | @stock
    fat: 2 tbsp olive oil | 30 g butter
  extras:
    basil: 10 g basil
    cream: 3 tbsp @cream
  steps:
    - Cook the {onion:prepared} in the {fat} over a low heat for 8 minutes, until sweet.
    - Add the {tomatoes:prepared} and {liquid}, season and simmer for 18 minutes.
    - Blend[ with the {basil}] until smooth.[ Swirl in the {cream}.]

leek-and-potato-soup:
  title: "{leeks} and potato soup"
  picture: bowl-with-spoon
  minutes: 30
  servings: 2
  ingredients:
    leeks: 2 pcs leeks | onions | 300 g celery
    potatoes: 300 g potatoes
    liquid: 600 ml water | @stock
    fat: 2 tbsp oil | 30 g @butter
  extras:
    milk: 100 ml @milk | @cream
    chives: 1 tbsp chives
  steps:
    - Sweat the {leeks:prepared} in the {fat} in a covered pan over a low heat for 10 minutes.
    - Peel and dice the {potatoes} and add with the {liquid} and salt. Simmer for 15 minutes, until falling apart.
    - Mash for a rustic soup or blend briefly.[ Stir in the {milk} and reheat gently.] Season with pepper[ and the {chives:prepared}].

carrot-soup:
  title: "{vegetable}[ and {flavour}] soup"
  picture: bowl-with-spoon
  minutes: 35
  servings: 2
  ingredients:
    vegetable: 450 g any carrots | any squash | pumpkin | sweet potatoes | parsnips | celeriac | swede
    onion: 1 pcs any onion | leeks | 120 g celery
    liquid: 700 ml water | @stock
    oil: 2 tbsp oil
  extras:
    flavour: 15 g ginger | 1 tsp cumin
    cream: 4 tbsp coconut milk | @cream
  steps:
    - Peel and dice the {vegetable}. Fry with the {onion:prepared} in the {oil} over a medium heat for 10 minutes, letting the edges brown for flavour.
    - "[Stir in the {flavour:prepared}. ]Add the {liquid} and salt, and simmer for 18 minutes, until very soft."
    - Blend until velvety[ with the {cream}], thinning with water if needed.

broccoli-soup:
  title: "{vegetable} and {cheese} soup"
  picture: bowl-with-spoon
  minutes: 20
  servings: 2
  ingredients:
    vegetable: 400 g any broccoli | cauliflower | courgettes
    cheese: 80 g cheddar | blue cheese | any cheese | cream cheese
    liquid: 550 ml water | @stock
    oil: 1 tbsp oil
  extras:
    garlic: 2 cloves garlic
    croutons: 20 g croutons
  steps:
    - Chop the {vegetable} small and fry in the {oil} over a medium heat for 4 minutes.[ Add the {garlic:prepared} for the last minute.]
    - Add the {liquid}, cover and simmer for 10 minutes, until soft.
    - Off the heat, add the {cheese:prepared} and blend until smooth. Season to taste[ and top with the {croutons}].

mushroom-soup:
  title: Cream of {mushrooms} soup
  picture: bowl-with-spoon
  minutes: 25
  servings: 2
  ingredients:
    mushrooms: 300 g @mushrooms
    onion: 1 pcs any onion | 3 pcs shallots
    stock: 450 ml @stock
    cream: 100 ml @cream | evaporated milk | half-and-half
    fat: 2 tbsp oil | 25 g @butter
  extras:
    thyme: 1 tsp any thyme
  steps:
    - Fry the {mushrooms:prepared} and {onion:prepared} in the {fat} over a medium-high heat for 12 minutes, until dry and brown. Keep a spoonful for the top.
    - Add the {stock}[ and {thyme}] and simmer for 8 minutes.
    - Blend with the {cream}, season and garnish with the reserved mushrooms.

pea-soup:
  title: Bright pea[ and {herb}] soup
  picture: bowl-with-spoon
  minutes: 15
  servings: 2
  ingredients:
    peas: 400 g frozen peas | peas
    onion: 4 pcs spring onions | 1 pcs any onion | leeks
    liquid: 500 ml water | @stock
    oil: 1 tbsp oil
  extras:
    herb: 10 g mint | basil | 60 g watercress | spinach
    cream: 2 tbsp crème fraîche | Greek yoghurt | sour cream
  steps:
    - Soften the {onion:prepared} in the {oil} over a medium heat for 5 minutes. Add the {liquid} and bring to the boil.
    - Add the {peas} and simmer for only 4 minutes, to keep their colour.
    - Blend[ with the {herb}] and season well.[ Top with the {cream}.]

minestrone:
  title: Minestrone with {vegetable:plural}
  picture: pot-of-food
  minutes: 30
  servings: 3
  ingredients:
    vegetable: 300 g any carrots | courgettes | frozen vegetables | cabbage | green beans | celery
    tomatoes: 400 g tinned tomatoes | passata
    beans: 400 g white beans | any beans | chickpeas
    pasta: 80 g orzo | @short-pasta
    liquid: 750 ml water | @stock
    oil: 2 tbsp olive oil
  extras:
    onion: 1 pcs any onion
    topping: 30 g any parmesan | pesto
  steps:
    - Cook the {vegetable:prepared}[ and {onion:prepared}] in the {oil} over a medium heat for 7 minutes.
    - Add the {tomatoes} and {liquid}, season and simmer for 8 minutes.
    - Add the {pasta} and {beans:prepared} and simmer for 12 minutes, stirring now and then, until the pasta is tender.[ Serve with the {topping:prepared}.]

lentil-soup:
  title: Turkish red lentil soup
  picture: bowl-with-spoon
  minutes: 30
  servings: 2
  ingredients:
    lentils: 130 g red lentils
    carrots: 150 g any carrots | sweet potatoes
    onion: 1 pcs any onion
    liquid: 850 ml water | @stock
    oil: 2 tbsp oil
  extras:
    puree: 1 tbsp tomato purée
    spice: 1 tsp cumin | paprika
    lemon: 0.5 pcs lemons
  steps:
    - Soften the {onion:prepared} and {carrots:prepared} in the {oil} over a medium heat for 6 minutes.[ Stir in the {puree}.][ Add the {spice}.]
    - Add the rinsed {lentils} and the {liquid}. Simmer for 20 minutes, until everything is soft.
    - Blend until smooth and season with salt[ and the juice of the {lemon}].

chicken-noodle-soup:
  title: Chicken noodle soup
  picture: steaming-bowl
  minutes: 20
  servings: 2
  ingredients:
    chicken: 180 g cooked chicken | tinned chicken
    noodles: 90 g any noodles | spaghetti
    stock: 800 ml chicken stock | @stock
    vegetable: 150 g any carrots | celery | leeks | frozen vegetables | @sweetcorn
  extras:
    herbs: 1 tbsp parsley | dill
  steps:
    - Simmer the {vegetable:prepared} in the {stock} for 6 minutes.
    - Break in the {noodles} and cook for the time on the pack.
    - Add the {chicken:prepared} for the last 3 minutes, until piping hot. Season with pepper[ and the {herbs:prepared}].

egg-drop-soup:
  title: Egg drop soup with {vegetable:plural}
  picture: steaming-bowl
  minutes: 10
  servings: 2
  ingredients:
    eggs: 3 pcs eggs
    stock: 700 ml chicken stock | @stock
    vegetable: 200 g @sweetcorn | any tomatoes | @peas | @mushrooms
  extras:
    cornflour: 1 tbsp cornflour
    onions: 2 pcs spring onions
    sesame: 1 tsp sesame oil | soy sauce
  steps:
    - Simmer the {vegetable:prepared} in the {stock} for 5 minutes.[ Mix the {cornflour} with a little cold water and stir in to thicken.]
    - Beat the {eggs}. Stir the soup in a slow circle and pour them in as a thin stream. Simmer for 1 minute, until set in ribbons.
    - Season with pepper[ and the {sesame}].[ Scatter with the {onions:prepared}.]

miso-noodle-soup:
  title: Miso noodle soup with {topping:plural}
  picture: steaming-bowl
  minutes: 15
  servings: 2
  ingredients:
    noodles: 120 g any noodles
    topping: 200 g tofu | @mushrooms
    miso: 3 tbsp miso
    water: 750 ml water
  extras:
    greens: 100 g pak choi | spinach | Chinese leaf
    onions: 2 pcs spring onions
  steps:
    - Cook the {noodles} for the time on the pack, drain and divide between bowls.
    - Simmer the {topping:prepared} in the {water} for 6 minutes[, adding the {greens:prepared} for the last 2].
    - Off the heat, loosen the {miso} with a ladleful of the broth and stir it in. Pour over the noodles[ and top with the {onions:prepared}].

upgraded-ramen:
  title: Ramen with a poached egg[ and {vegetable:plural}]
  picture: steaming-bowl
  minutes: 10
  servings: 1
  ingredients:
    noodles: 85 g instant noodles
    egg: 1 pcs eggs
    water: 450 ml water
  extras:
    vegetable: 80 g pak choi | frozen vegetables | @sweetcorn | spinach | kimchi | cabbage
    chilli: 1 tsp chilli oil | hot sauce | sesame oil
  steps:
    - Boil the {water} with the seasoning from the {noodles}.[ Add the {vegetable:prepared} and simmer for 2 minutes.]
    - Add the noodles and, once they loosen, crack the {egg} into the middle.
    - Cover and simmer gently for 3–4 minutes, until the white is firm.[ Finish with the {chilli}.]

french-onion-soup:
  title: French onion soup
  picture: bowl-with-spoon
  minutes: 55
  servings: 2
  ingredients:
    onions: 3 pcs any onion
    stock: 700 ml beef stock | @stock
    bread: 4 slices baguette | 2 slices @bread
    cheese: 70 g Gruyère | any cheese
    fat: 2 tbsp oil | 30 g butter
  extras:
    wine: 80 ml white wine | sherry
  steps:
    - Slice the {onions} thinly and cook in the {fat} with salt over a medium-low heat for 35 minutes, stirring often, until deep brown.
    - "[Add the {wine} and boil for 1 minute. ]Pour in the {stock} and simmer for 12 minutes. Season."
    - Toast the {bread}, heap with the {cheese:prepared} and grill until bubbling. Float on the soup.

dumpling-soup:
  title: "{dumplings:plural} in broth with {greens:plural}"
  picture: dumpling
  minutes: 15
  servings: 2
  ingredients:
    dumplings: 280 g dumplings | filled pasta
    stock: 800 ml @stock
    greens: 120 g spinach | pak choi | Chinese leaf | chard | frozen peas
  extras:
    garlic: 1 cloves garlic
  steps:
    - Bring the {stock} to a simmer[ with the {garlic:prepared}].
    - Add the {dumplings} and cook for the time on the pack, until piping hot in the centre.
    - Stir in the {greens:prepared} for the last 2 minutes and season with pepper.
