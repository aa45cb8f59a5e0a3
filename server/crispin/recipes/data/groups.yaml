# Foods that cook alike. A recipe refers to a group as `@name`, and prefers its first food.
bread: [bread, white bread, wholemeal bread, sourdough, rye bread, soda bread, gluten-free bread]
buns: [burger buns, bread rolls, English muffins]
butter: [butter, margarine, plant butter]
chicken: [chicken breasts, chicken thighs, chicken, turkey breast, turkey]
cold-meat:
  [ham, deli turkey, deli chicken, salami, lunch meat, bologna, pastrami, roast beef, prosciutto]
cream: [any cream, crème fraîche, plant cream]
finishing-cheese: [any parmesan, cheddar, grated cheese, cheese, Manchego, Gruyère]
flatbread: [pitta bread, flatbreads, naan, tortillas]
flour: [flour, bread flour, wholemeal flour, gluten-free flour]
greens: [kale, chard, spring greens, Savoy cabbage]
herbs: [parsley, chives, basil, dill, fresh herbs, chervil, tarragon]
honey: [honey, any syrup]
melting-cheese: [any cheese, mozzarella, string cheese, vegan cheese]
milk: [any milk, oat milk, soya milk, almond milk, plant milk, cashew milk, rice milk]
mince: [beef mince, pork mince, turkey mince, lamb mince, chicken mince]
mushrooms:
  [mushrooms, chestnut mushrooms, portobello mushrooms, oyster mushrooms, shiitake mushrooms]
pasta: [pasta, penne, fusilli, macaroni, spaghetti, tagliatelle, gluten-free pasta]
peas: [frozen peas, any peas]
rice: [rice, basmati rice, jasmine rice, brown rice]
salad: [any lettuce, rocket, watercress, spinach]
short-pasta: [pasta, macaroni, penne, fusilli, gluten-free pasta]
soft-fruit: [any berries, bananas, peaches, nectarines, mangoes, apricots, cherries, plums]
stir-fry-vegetables:
  [stir-fry vegetables, any bell peppers, any broccoli, mangetout, green beans, any carrots,
   pak choi, any cabbage, courgettes, mushrooms, baby corn, asparagus, frozen vegetables,
   coleslaw mix, vegetables]
stock: [vegetable stock, chicken stock, stock, stock cubes]
sweetcorn: [tinned sweetcorn, any sweetcorn]
white-rice: [rice, basmati rice, jasmine rice]
woody-herbs: [thyme, rosemary, dried herbs, dried thyme, any oregano, sage]
yoghurt: [any yoghurt, plant yoghurt]
