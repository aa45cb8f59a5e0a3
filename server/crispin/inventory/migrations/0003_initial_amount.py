from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("inventory", "0002_ingredient_recipe_title"),
    ]

    operations = [
        migrations.AddField(
            model_name="ingredient",
            name="initial_quantity",
            field=models.DecimalField(decimal_places=3, max_digits=9, null=True),
        ),
        migrations.AddField(
            model_name="ingredient",
            name="initial_unit",
            field=models.CharField(
                choices=[
                    ("pcs", "Pieces"),
                    ("g", "Grams"),
                    ("kg", "Kilograms"),
                    ("ml", "Millilitres"),
                    ("l", "Litres"),
                    ("pack", "Packs"),
                ],
                null=True,
            ),
        ),
    ]
