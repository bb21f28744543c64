"""Cars. The caller of each write has locked the user."""

from uuid import UUID

import sqlalchemy as sa

from cedo.core.clock import get_now
from cedo.core.database import db
from cedo.core.errors import IdConflictError
from cedo.parking import errors
from cedo.parking.models import Car
from cedo.parking.schemas import CreateCarRequest, UpdateCarRequest
from cedo.users.models import User
from cedo.users.service import publish_account_changed

MAX_CARS_PER_USER = 20


def list_cars(user_id: UUID) -> list[Car]:
    query = sa.select(Car).where(Car.user_id == user_id, Car.deleted_at.is_(None))
    return list(db.session.scalars(query.order_by(Car.created_at, Car.id)))


def get_car(user_id: UUID, car_id: UUID, *, include_deleted: bool = False) -> Car:
    car = db.session.get(Car, car_id)
    if car is None or car.user_id != user_id:
        raise errors.CarNotFoundError(f"car_id {car_id} is not a car of the caller")
    if car.deleted_at is not None and not include_deleted:
        raise errors.CarDeletedError(f"car_id {car_id} is deleted")
    return car


def create_car(user: User, request: CreateCarRequest) -> Car:
    existing_car = db.session.get(Car, request.id)
    if existing_car is not None:
        if existing_car.user_id != user.id:
            raise IdConflictError(f"id {request.id} is in use")
        return get_car(user.id, request.id)

    if len(list_cars(user.id)) >= MAX_CARS_PER_USER:
        raise errors.CarLimitError(
            f"a user has at most {MAX_CARS_PER_USER} cars", max_count=MAX_CARS_PER_USER
        )
    car = Car(**request.model_dump(), user_id=user.id, created_at=get_now())
    db.session.add(car)
    publish_account_changed(user.id)
    return car


def update_car(user: User, car_id: UUID, request: UpdateCarRequest) -> Car:
    car = get_car(user.id, car_id)
    car.nickname = request.nickname or car.nickname
    car.plate = request.plate or car.plate
    if "colour" in request.model_fields_set:
        car.colour = request.colour
    publish_account_changed(user.id)
    return car


def erase_car(car: Car) -> None:
    car.deleted_at = car.deleted_at or get_now()
    car.nickname = car.plate = ""
    car.colour = None
    publish_account_changed(car.user_id)
