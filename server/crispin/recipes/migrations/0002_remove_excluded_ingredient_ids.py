from django.contrib.postgres.fields import ArrayField
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("recipes", "0001_initial"),
    ]

    operations = [
        # The default fills the column when this migration is reversed.
        migrations.AlterField(
            model_name="recipe",
            name="excluded_ingredient_ids",
            field=ArrayField(base_field=models.UUIDField(), default=list, size=None),
        ),
        migrations.RemoveField(
            model_name="recipe",
            name="excluded_ingredient_ids",
        ),
    ]
