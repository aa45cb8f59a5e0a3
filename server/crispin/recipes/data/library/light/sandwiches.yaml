toastie:
  title: "[{filling} and ]{cheese} toastie"
  picture: sandwich
  minutes: 10
  servings: 1
  ingredients:
    bread: 2 slices @bread
    cheese: 60 g @melting-cheese | brie | camembert
    fat: 2 tsp oil | 10 g @butter | mayonnaise
  extras:
    filling: 40 g @cold-meat | tomatoes | kimchi
    spread: 1 tsp any mustard | 2 tsp chutney | pesto
  steps:
    - Coat one side of the {bread} with the {fat}.[ Spread the other side with the {spread}.]
    - With the greased sides facing out, fill with the {cheese:prepared}[ and {filling:prepared}].
    - Fry over a medium-low heat for 3–4 minutes a side, pressing with a spatula, until golden and melted through.

blt:
  title: Bacon[, {salad}] and {tomato} sandwich
  picture: sandwich
  minutes: 10
  servings: 1
  ingredients:
    bacon: 3 slices bacon | turkey bacon
    bread: 2 slices @bread
    tomato: 1 pcs tomatoes | 0.5 pcs avocados
  extras:
    salad: 20 g any lettuce
    mayonnaise: 1 tbsp mayonnaise
  steps:
    - Fry the {bacon} over a medium heat for 3 minutes a side, until crisp. Toast the {bread} in the same pan.
    - Slice the {tomato} and season with salt and pepper.[ Spread the toast with the {mayonnaise}.]
    - Layer everything up[ with the {salad}], press down and cut in half.

sausage-sandwich:
  title: "{sausages} sandwich[ with fried {onion}]"
  picture: sandwich
  minutes: 20
  servings: 1
  ingredients:
    sausages: 3 pcs any sausages
    bread: 2 slices @bread | 1 pcs @buns
    oil: 1 tsp oil
  extras:
    onion: 0.5 pcs any onion
    sauce: 1 tbsp brown sauce | ketchup | barbecue sauce | 1 tsp any mustard
  steps:
    - Fry the {sausages} in the {oil} over a medium heat for 12 minutes, turning often.[ Slice the {onion} and fry alongside.]
    - Split the {sausages} lengthways and fry cut side down for 2–3 minutes more, until crusty with no pink left.
    - Wipe the {bread:prepared} round the pan and fill with the sausages.[ Add the {sauce}.]

tuna-melt:
  title: Open {fish} melt
  picture: sandwich
  minutes: 10
  servings: 2
  ingredients:
    fish: 145 g tinned tuna | tinned salmon | tinned chicken
    bread: 4 slices @bread | 2 pcs bagels | English muffins
    cheese: 70 g @melting-cheese
    binder: 3 tbsp mayonnaise | sour cream | cream cheese
  extras:
    crunch: 40 g spring onions | celery | red onions | gherkins | tinned sweetcorn
  steps:
    - Heat the grill and lightly toast the {bread:prepared}.
    - Mix the {fish:prepared} with the {binder}[, the {crunch:prepared}] and pepper, and spread right to the edges.
    - Cover with the {cheese:prepared} and grill for 3 minutes, until bubbling.

egg-mayonnaise:
  title: Egg mayonnaise[ and {cress}] sandwich
  picture: sandwich
  minutes: 15
  servings: 1
  ingredients:
    eggs: 2 pcs eggs
    bread: 2 slices @bread | 1 pcs bread rolls | bagels
    mayonnaise: 1.5 tbsp mayonnaise
  extras:
    cress: 10 g cress | watercress | chives
    mustard: 0.5 tsp any mustard
  steps:
    - Boil the {eggs} for 9 minutes, cool in cold water and peel.
    - Crush with a fork and mix with the {mayonnaise}[, the {mustard}], salt and pepper.
    - Fill the {bread} thickly[, snipping the {cress} over the egg].

fried-egg-sandwich:
  title: Fried egg[ and {meat}] sandwich
  picture: sandwich
  minutes: 10
  servings: 1
  ingredients:
    eggs: 2 pcs eggs
    bread: 2 slices @bread | 1 pcs English muffins | bagels | @buns
    oil: 2 tsp oil
  extras:
    meat: 2 slices bacon | ham | Canadian bacon | bologna
    cheese: 20 g any cheese
    sauce: 2 tsp ketchup | hot sauce | brown sauce
  steps:
    - Heat the {oil} in a frying pan over a medium heat.[ Fry the {meat} until crisp at the edges and push aside.]
    - Crack in the {eggs}, break the yolks and season. Fry for 2 minutes, flip[, top with the {cheese:prepared}] and cook for 1 minute more, until set.
    - Toast the {bread:prepared} and pile everything inside.[ Add the {sauce}.]

griddled-deli-sandwich:
  title: Hot griddled {meat} sandwich
  picture: sandwich
  minutes: 10
  servings: 1
  ingredients:
    meat: 80 g ham | pastrami | bologna | salami | lunch meat | deli turkey | roast beef
    bread: 2 slices @bread | 1 pcs @buns
    fat: 2 tsp oil | 10 g @butter
  extras:
    spread: 2 tsp any mustard | mayonnaise | horseradish
    cheese: 20 g any cheese
    pickle: 40 g sauerkraut | gherkins | coleslaw
  steps:
    - Fry the {bread:prepared} in the {fat} over a medium heat for 2 minutes, until golden on one side. Lift out[ and spread with the {spread}].
    - Nick the edges of the sliced {meat} to stop them curling. Fry for 1–2 minutes a side, until browned and piping hot.[ Lay the {cheese:prepared} on top to melt.]
    - Pile into the toasted {bread}[ with the {pickle:prepared}] and season with pepper.

club-wrap:
  title: "{meat} and {salad} wrap"
  picture: burrito
  minutes: 5
  servings: 1
  ingredients:
    meat: 70 g deli turkey | @cold-meat | cooked chicken
    wrap: 1 pcs tortillas | flatbreads
    salad: 30 g @salad | cucumber
    spread: 1.5 tbsp mayonnaise | cream cheese | hummus | ranch dressing
  extras:
    tomato: 60 g any tomatoes | avocados
  steps:
    - Warm the {wrap} in a dry pan for 15 seconds so that it folds without cracking, then cover with the {spread}.
    - Lay the {meat:prepared}[, {tomato:prepared}] and {salad:prepared} across the middle and season.
    - Fold in the sides, roll tightly and cut on the slant.

chicken-salad-sandwich:
  title: Chicken[ and {crunch}] mayonnaise sandwich
  picture: sandwich
  minutes: 10
  servings: 2
  ingredients:
    chicken: 180 g cooked chicken | tinned chicken
    bread: 4 slices @bread | 2 pcs croissants | bread rolls
    mayonnaise: 3 tbsp mayonnaise
  extras:
    crunch: 60 g celery | grapes | any apples | 30 g raisins
    spice: 1 tsp curry powder | any mustard
  steps:
    - Season the {mayonnaise} with[ the {spice},] salt and pepper.
    - Fold in the {chicken:prepared}[ and the {crunch:prepared}].
    - Fill the {bread} and serve straight away, or keep chilled.

smoked-salmon-bagel:
  title: Toasted {bread} with smoked salmon and {cheese}
  picture: bagel
  minutes: 5
  servings: 1
  ingredients:
    salmon: 60 g smoked salmon
    bread: 1 pcs bagels | 2 slices rye bread | @bread
    cheese: 40 g cream cheese | cottage cheese | ricotta | quark
  extras:
    topping: 30 g cucumber | radishes | 2 tsp capers
    lemon: 0.25 pcs lemons
  steps:
    - Toast the {bread:prepared} and cool for a minute, then spread with the {cheese}.
    - Drape over the {salmon}[ and add the {topping:prepared}].
    - Finish with pepper[ and a squeeze of the {lemon}].

fish-finger-sandwich:
  title: Fish finger sandwich
  picture: sandwich
  minutes: 15
  servings: 1
  ingredients:
    fish: 4 pcs fish fingers
    bread: 2 slices white bread | @bread | 1 pcs @buns
  extras:
    sauce: 1 tbsp tartare sauce | mayonnaise | ketchup
    salad: 20 g @salad
  steps:
    - Grill the {fish} under a medium heat for 12 minutes, turning once, until crisp and piping hot.
    - Line them up in the soft {bread}[ on top of the {salad}].[ Add the {sauce}.]
    - Season with pepper, close and press lightly.

hummus-pitta:
  title: Hummus and {vegetable} {bread}
  picture: stuffed-flatbread
  minutes: 5
  servings: 1
  ingredients:
    hummus: 70 g hummus
    bread: 1 pcs pitta bread | flatbreads | bagels
    vegetable: 80 g carrots | cucumber | any bell peppers | roasted peppers | radishes
    oil: 1 tsp olive oil
  extras:
    topping: 20 g feta | olives | pumpkin seeds | sunflower seeds
  steps:
    - Cut the {vegetable} into fine strips and toss with the {oil}, salt and pepper.
    - Warm the {bread} and spread thickly with the {hummus}.
    - Pack in the vegetables[ and the {topping:prepared}].

croque-croissant:
  title: Baked {ham} and {cheese} croissants
  picture: croissant
  minutes: 15
  servings: 2
  ingredients:
    croissants: 2 pcs croissants
    ham: 2 slices ham | prosciutto
    cheese: 60 g Gruyère | any cheese | brie
  extras:
    mustard: 1 tsp any mustard
  steps:
    - Heat the oven to 180°C (350°F). Split the {croissants}[ and spread with the {mustard}].
    - Fill with the {ham} and most of the {cheese:prepared}, and put the rest on top.
    - Bake for 8 minutes, until crisp and melted.

veggie-burger:
  title: Vegetarian burgers with fried {vegetable:plural}
  picture: hamburger
  minutes: 15
  servings: 2
  ingredients:
    burgers: 2 pcs vegetarian burgers
    buns: 2 pcs @buns
    vegetable: 150 g @mushrooms | any onion | any bell peppers
    oil: 2 tbsp oil
  extras:
    sauce: 2 tbsp barbecue sauce | ketchup | vegan mayonnaise
  steps:
    - Fry the {burgers} in half the {oil} for the time on the pack, until piping hot.
    - In a second pan, fry the {vegetable:prepared} in the remaining oil over a high heat for 7 minutes. Season[ and stir in the {sauce} off the heat].
    - Toast the {buns:prepared} and stack everything inside.
